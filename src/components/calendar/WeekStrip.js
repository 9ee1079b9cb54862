import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import SwipePager from './SwipePager';
import WeekRow from './WeekRow';
import { addDays, DAYS_PER_WEEK, getMonthStart, getWeekStart, listDates } from '../../domain/dates';
import { useMarkedDatesQuery } from '../../hooks/calendarQueries';
import { useFirstWeekday } from '../../hooks/useFormatters';

const WeekStrip = ({ date, onSelect }) => {
  const weekStart = getWeekStart(date, useFirstWeekday());
  const dates = useMemo(() => listDates(weekStart, DAYS_PER_WEEK), [weekStart]);
  const { data: markedDates } = useMarkedDatesQuery(getMonthStart(date));

  const handleStep = useCallback(
    (step) => onSelect(addDays(date, step * DAYS_PER_WEEK)),
    [date, onSelect],
  );

  return (
    <SwipePager onStep={handleStep} style={styles.strip}>
      <WeekRow dates={dates} selectedDate={date} markedDates={markedDates} onSelect={onSelect} />
    </SwipePager>
  );
};

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 10, paddingBottom: 8 },
});

export default memo(WeekStrip);
