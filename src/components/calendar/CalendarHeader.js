import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useEventCountQuery } from '../../hooks/eventQueries';
import { useToday } from '../../hooks/useClock';
import { useEventNavigation } from '../../hooks/useEventNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStableCallback } from '../../hooks/useStableCallback';
import IconButton from '../common/IconButton';
import SegmentedControl from '../common/SegmentedControl';
import TabHeader from '../common/TabHeader';

const VIEWS = ['month', 'day'];

const CalendarHeader = ({ view, date, onChangeView }) => {
  const { t, formatDate } = useFormatters();
  const { openNewEvent } = useEventNavigation();
  const { data: eventCount } = useEventCountQuery(useToday());
  const isNarrow = useIsNarrowScreen();

  const handleAdd = useStableCallback(() => openNewEvent(date));

  const showsCount = view === 'month' && eventCount !== undefined;
  const label = showsCount
    ? t('calendar.eventsToday', { count: eventCount })
    : formatDate(date, 'monthYear');

  return (
    <TabHeader
      label={label}
      title={t('calendar.title')}
      titleVariant={isNarrow ? 'title2' : 'title1'}
      style={styles.header}
    >
      <SegmentedControl
        label={t('calendar.view')}
        options={VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
        value={view}
        onChange={onChangeView}
        style={isNarrow ? styles.narrowViews : styles.views}
      />
      <IconButton icon="add" variant="solid" label={t('calendar.newEvent')} onPress={handleAdd} />
    </TabHeader>
  );
};

const styles = StyleSheet.create({
  header: { marginHorizontal: SPACING.screen, marginBottom: 6 },
  views: { width: 136 },
  narrowViews: { width: 116 },
});

export default CalendarHeader;
