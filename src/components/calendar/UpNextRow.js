import { StyleSheet, View } from 'react-native';

import ItemBar from './ItemBar';
import { countDaysBetween, DAYS_PER_WEEK, getWeekday } from '../../domain/dates';
import { getStartDate } from '../../domain/eventTimes';
import { joinDetails } from '../../domain/text';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePalette } from '../../hooks/usePalette';
import { useTimezone } from '../../hooks/useUser';
import AppText from '../common/AppText';
import TileRow from '../common/TileRow';

const describeTime = ({ occurrence, today, timezone, isNarrow }, format) => {
  const { start, end, allDay } = occurrence;
  const date = getStartDate(occurrence, timezone);
  const dayCount = countDaysBetween(today, date);
  const startText = allDay ? format.t('calendar.allDay') : format.formatTime(start);
  if (dayCount <= 0) return allDay || isNarrow ? startText : format.formatTimeRange(start, end);

  const day =
    dayCount < DAYS_PER_WEEK
      ? format.formatWeekday(getWeekday(date))
      : format.formatDate(date, 'dayMonth');

  return joinDetails([day, startText]);
};

const UpNextRow = ({ occurrence, isFirst, onOpen }) => {
  const format = useFormatters();
  const palette = usePalette();
  const context = { today: useToday(), timezone: useTimezone(), isNarrow: useIsNarrowScreen() };
  const time = describeTime({ occurrence, ...context }, format);

  return (
    <TileRow
      label={`${occurrence.title}, ${time}`}
      onPress={() => onOpen(occurrence)}
      style={isFirst && { backgroundColor: palette.event.accent }}
    >
      <ItemBar color={isFirst ? palette.onAccent : palette.event.fill} style={styles.bar} />
      <View style={styles.text}>
        <AppText variant="buttonCompact" color={isFirst ? 'onAccent' : 'text'} numberOfLines={1}>
          {occurrence.title}
        </AppText>
        <AppText variant="caption" color={isFirst ? 'onAccent' : 'textSecondary'} numberOfLines={1}>
          {time}
        </AppText>
      </View>
    </TileRow>
  );
};

const styles = StyleSheet.create({
  bar: { marginVertical: 5 },
  text: { flex: 1 },
});

export default UpNextRow;
