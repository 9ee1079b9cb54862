import { keepPreviousData } from '@tanstack/react-query';

import { useLocalQuery } from './useLocalQuery';
import { useTimezone } from './useUser';
import { getDaySchedule, listMarkedDates } from '../repositories/calendarDays';
import { listPlanCandidates } from '../repositories/taskScheduling';

const CALENDAR_TYPES = ['eventException', 'task', 'teamMember'];

/** While `date` loads, the data is the previous schedule, which carries its own `date`. */
export const useDayScheduleQuery = (date) => {
  const timezone = useTimezone();

  return useLocalQuery({
    queryKey: ['event', 'daySchedule', date, timezone],
    relatedTypes: [...CALENDAR_TYPES, 'subtask'],
    read: (database) => getDaySchedule(database, { date, timezone }),
    placeholderData: keepPreviousData,
  });
};

/** `dates` must be consecutive. */
export const useMarkedDatesQuery = (dates) => {
  const range = { firstDate: dates[0], lastDate: dates.at(-1), timezone: useTimezone() };

  return useLocalQuery({
    queryKey: ['event', 'markedDates', range],
    relatedTypes: CALENDAR_TYPES,
    read: (database) => listMarkedDates(database, range),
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
