import { useMemo, useState } from 'react';

import { usePlanCandidatesQuery } from './calendarQueries';
import { useNow } from './useClock';
import { useTimezone, useUser } from './useUser';
import { toInstant } from '../domain/dates';
import { planDay } from '../domain/dayPlan';
import { getDefaultPlanEndMinute, getWakeMinute } from '../domain/planningHours';

/** Holds the preview of Plan my day for `schedule`. `plan` is null until the tasks have loaded. */
export const useDayPlan = (schedule) => {
  const { date, segments } = schedule;
  const user = useUser();
  const now = useNow();
  const timezone = useTimezone();
  const candidatesQuery = usePlanCandidatesQuery({ date, now });
  const [droppedIds, setDroppedIds] = useState([]);
  const [endMinute, setEndMinute] = useState(() =>
    getDefaultPlanEndMinute({ user, date, now, timezone }),
  );

  const candidates = candidatesQuery.data;
  const start = toInstant(date, getWakeMinute(user), timezone);
  const end = toInstant(date, endMinute, timezone);

  const plan = useMemo(() => {
    if (!candidates) return null;

    const tasks = candidates.tasks.filter((task) => !droppedIds.includes(task.id));
    const result = planDay({ tasks, busyRanges: segments, range: { start, end }, now });

    return { ...result, omittedCount: candidates.omittedCount, droppedCount: droppedIds.length };
  }, [candidates, droppedIds, segments, start, end, now]);

  return {
    plan,
    candidatesQuery,
    endMinute,
    setEndMinute,
    dropTask: (task) => setDroppedIds((ids) => [...ids, task.id]),
    restoreTasks: () => setDroppedIds([]),
  };
};
