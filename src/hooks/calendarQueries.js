import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useLocalPrefetch, useLocalQuery } from './useLocalQuery';
import { useTimezone } from './useUser';
import { addMonths } from '../domain/dates';
import { listMonthWeeks } from '../domain/monthGrid';
import { getDaySchedule, listMarkedDates } from '../repositories/calendarDays';
import { listPlanCandidates } from '../repositories/taskScheduling';

const CALENDAR_TYPES = ['eventException', 'task', 'teamMember'];

/** Lets the present month paint first. */
const PREFETCH_DELAY_MS = 150;

const buildDayScheduleOptions = (date, timezone) => ({
  queryKey: ['event', 'daySchedule', date, timezone],
  relatedTypes: [...CALENDAR_TYPES, 'subtask'],
  read: (database) => getDaySchedule(database, { date, timezone }),
  placeholderData: keepPreviousData,
});

const buildMarkedDatesOptions = (dates, timezone) => {
  const range = { firstDate: dates[0], lastDate: dates.at(-1), timezone };

  return {
    queryKey: ['event', 'markedDates', range],
    relatedTypes: CALENDAR_TYPES,
    read: (database) => listMarkedDates(database, range),
    placeholderData: keepPreviousData,
  };
};

/** While `date` loads, the data is the previous schedule, which carries its own `date`. */
export const useDayScheduleQuery = (date) =>
  useLocalQuery(buildDayScheduleOptions(date, useTimezone()));

/** Returns a stable function that loads the schedule of a date that is about to open. */
export const usePrefetchDaySchedule = () => {
  const prefetch = useLocalPrefetch();
  const timezone = useTimezone();

  return useCallback(
    (date) => prefetch(buildDayScheduleOptions(date, timezone)),
    [prefetch, timezone],
  );
};

/** `dates` must be consecutive. */
export const useMarkedDatesQuery = (dates) =>
  useLocalQuery(buildMarkedDatesOptions(dates, useTimezone()));

/** Loads the dots of the months around `monthStart`, so that a change of month renders once. */
export const usePrefetchAdjacentMonths = (monthStart, firstWeekday) => {
  const prefetch = useLocalPrefetch();
  const timezone = useTimezone();

  useEffect(() => {
    const prefetchMonth = (step) => {
      const dates = listMonthWeeks(addMonths(monthStart, step), firstWeekday).flat();
      prefetch(buildMarkedDatesOptions(dates, timezone));
    };

    const timer = setTimeout(() => [1, -1].forEach(prefetchMonth), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [monthStart, firstWeekday, prefetch, timezone]);
};

export const usePlanCandidatesQuery = ({ date, now }) =>
  useLocalQuery({
    queryKey: ['task', 'planCandidates', date, now],
    relatedTypes: ['team', 'teamMember'],
    read: (database) => listPlanCandidates(database, { date, now }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
