import { keepPreviousData } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useFormatters } from './useFormatters';
import { useLocalPrefetch, useLocalQuery } from './useLocalQuery';
import { useTimezone } from './useUser';
import { listMonthWeeks } from '../domain/monthGrid';
import { getDaySchedule, listMarkedDates } from '../repositories/calendarDays';
import { listPlanCandidates } from '../repositories/taskScheduling';

const CALENDAR_TYPES = ['eventException', 'task', 'teamMember'];

const buildDayScheduleOptions = (date, timezone) => ({
  queryKey: ['event', 'daySchedule', date, timezone],
  relatedTypes: [...CALENDAR_TYPES, 'subtask'],
  read: (database) => getDaySchedule(database, { date, timezone }),
  placeholderData: keepPreviousData,
});

/**
 * While `date` loads, the data is the previous schedule, which carries its own `date`. Reads
 * nothing while `date` is null.
 */
export const useDayScheduleQuery = (date) =>
  useLocalQuery({ ...buildDayScheduleOptions(date, useTimezone()), enabled: date !== null });

/** Returns a stable function that loads the schedule of a date that is about to open. */
export const usePrefetchDaySchedule = () => {
  const prefetch = useLocalPrefetch();
  const timezone = useTimezone();

  return useCallback(
    (date) => prefetch(buildDayScheduleOptions(date, timezone)),
    [prefetch, timezone],
  );
};

const readMarkedDates = (database, { monthStart, firstWeekday, timezone }) => {
  const dates = listMonthWeeks(monthStart, firstWeekday).flat();

  return listMarkedDates(database, { firstDate: dates[0], lastDate: dates.at(-1), timezone });
};

/** Reads the dots of every week that touches the month of `monthStart`. */
export const useMarkedDatesQuery = (monthStart) => {
  const { firstWeekday, timezone } = useFormatters();
  const month = { monthStart, firstWeekday, timezone };

  return useLocalQuery({
    queryKey: ['event', 'markedDates', month],
    relatedTypes: CALENDAR_TYPES,
    read: (database) => readMarkedDates(database, month),
    placeholderData: keepPreviousData,
  });
};

export const usePlanCandidatesQuery = ({ date, now }) =>
  useLocalQuery({
    queryKey: ['task', 'planCandidates', date, now],
    relatedTypes: ['team', 'teamMember'],
    read: (database) => listPlanCandidates(database, { date, now }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
