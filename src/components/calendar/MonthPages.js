import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import WeekRow from './WeekRow';
import { addMonths } from '../../domain/dates';
import { listMonthWeeks } from '../../domain/monthGrid';
import { useMarkedDatesQuery } from '../../hooks/calendarQueries';
import { useFirstWeekday } from '../../hooks/useFormatters';
import { useStableCallback } from '../../hooks/useStableCallback';

const MONTH_STEPS = [-1, 0, 1];

/** A month keeps its page while it is one of three consecutive months. */
const getPageIndex = (monthStart) => Number(monthStart.slice(5, 7)) % MONTH_STEPS.length;

const MonthWeeks = memo(function MonthWeeks({ monthStart, selectedDate, onSelect }) {
  const firstWeekday = useFirstWeekday();
  const weeks = useMemo(() => listMonthWeeks(monthStart, firstWeekday), [monthStart, firstWeekday]);
  const { data: markedDates } = useMarkedDatesQuery(monthStart);

  return weeks.map((dates, index) => (
    <WeekRow
      key={index}
      dates={dates}
      monthStart={monthStart}
      selectedDate={dates.includes(selectedDate) ? selectedDate : null}
      markedDates={markedDates}
      onSelect={onSelect}
    />
  ));
});

const MonthPage = ({ monthStart, isShown, selectedDate, onSelect }) => {
  const deferredMonthStart = useDeferredValue(monthStart, null);
  const renderedMonthStart = isShown ? monthStart : deferredMonthStart;

  // A mouse swipe ends in a press on the date that it began on, whose page is hidden by then.
  const handleSelect = useStableCallback((date) => isShown && onSelect(date));

  return (
    <View aria-hidden={!isShown} style={!isShown && styles.hidden}>
      {renderedMonthStart && (
        <MonthWeeks
          monthStart={renderedMonthStart}
          selectedDate={selectedDate}
          onSelect={handleSelect}
        />
      )}
    </View>
  );
};

/**
 * The dates of the month of `monthStart`. The adjacent months render in the background, below the
 * clipping parent, so that a change of month only moves two views.
 */
const MonthPages = ({ monthStart, ...pageProps }) =>
  MONTH_STEPS.map((step) => addMonths(monthStart, step))
    .sort((first, second) => getPageIndex(first) - getPageIndex(second))
    .map((pageMonthStart, pageIndex) => (
      <MonthPage
        key={pageIndex}
        monthStart={pageMonthStart}
        isShown={pageMonthStart === monthStart}
        {...pageProps}
      />
    ));

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: '100%', width: '100%' },
});

export default MonthPages;
