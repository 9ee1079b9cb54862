import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import DateCell from './DateCell';
import { getMonthStart, getWeekday } from '../../domain/dates';
import { usePrefetchDaySchedule } from '../../hooks/calendarQueries';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';

/** Seven `dates` with their dots: a row of the month of `monthStart`, or else the week strip. */
const WeekRow = ({ dates, monthStart, selectedDate, markedDates, onSelect }) => {
  const { t, formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const prefetchDaySchedule = usePrefetchDaySchedule();

  const markLabels = useMemo(() => t('calendar.dayMarks', { returnObjects: true }), [t]);

  const renderCell = (date, index) => {
    const isToday = date === today;
    const hasEvents = markedDates?.eventDates.includes(date);
    const hasTasks = markedDates?.taskDates.includes(date);
    const labelParts = [
      formatDate(date, 'long'),
      isToday && markLabels.today,
      hasEvents && markLabels.events,
      hasTasks && markLabels.tasks,
    ];

    // Keyed by position, so that a change of month or week updates the cells in place.
    return (
      <DateCell
        key={index}
        date={date}
        label={labelParts.filter(Boolean).join(', ')}
        weekday={monthStart ? undefined : formatWeekday(getWeekday(date))}
        hasEvents={hasEvents}
        hasTasks={hasTasks}
        isToday={isToday}
        isSelected={date === selectedDate}
        isMuted={Boolean(monthStart) && getMonthStart(date) !== monthStart}
        onPressIn={prefetchDaySchedule}
        onSelect={onSelect}
      />
    );
  };

  return <View style={styles.row}>{dates.map(renderCell)}</View>;
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
});

export default memo(WeekRow);
