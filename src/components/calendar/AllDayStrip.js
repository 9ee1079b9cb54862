import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ItemBar from './ItemBar';
import ItemStrip from './ItemStrip';
import { describeOtherDays } from './itemText';
import StripItem from './StripItem';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../hooks/usePalette';

const AllDayStrip = ({ schedule: { date, allDayItems } }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { openOccurrence } = useEventNavigation();
  const palette = usePalette();
  if (allDayItems.length === 0) return null;

  return (
    <ItemStrip label={t('calendar.allDay')}>
      {allDayItems.map((item) => (
        <StripItem
          key={item.key}
          label={`${item.title}, ${t('calendar.allDay')}`}
          title={item.title}
          detail={describeOtherDays(item, date, { t, formatDate })}
          tone="event"
          leading={<ItemBar color={palette.event.fill} />}
          onPress={() => openOccurrence(item)}
          style={styles.item}
        />
      ))}
    </ItemStrip>
  );
};

const styles = StyleSheet.create({
  item: { flexGrow: 1 },
});

export default AllDayStrip;
