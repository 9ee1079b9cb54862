import { keepPreviousData } from '@tanstack/react-query';

import { useToday } from './useClock';
import { useFirstWeekday } from './useFormatters';
import { useLocalQuery } from './useLocalQuery';
import { useUser } from './useUser';
import { getWeekStart } from '../domain/dates';
import { buildWeeklyReview, listReviewDates, selectPreviewWeek } from '../domain/weeklyReview';
import { listDailyActivity } from '../repositories/dailyActivity';
import { listHabitLogs } from '../repositories/habits';

export const useWeeklyReviewQuery = (weekStart) => {
  const today = useToday();
  const { timezone, waterGoalMl } = useUser();

  const read = async (database) => {
    const dates = listReviewDates(weekStart);
    const activity = await listDailyActivity(database, { dates, timezone });
    const habitLogs = await listHabitLogs(database);
    return buildWeeklyReview({ weekStart, today, activity, habitLogs, waterGoalMl });
  };

  return useLocalQuery({
    queryKey: ['task', 'review', weekStart, today, timezone, waterGoalMl],
    relatedTypes: ['teamMember', 'focusSession', 'waterLog', 'habit', 'habitCheck'],
    read,
    placeholderData: keepPreviousData,
  });
};

export const useReviewPreviewQuery = () => {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const { timezone } = useUser();

  const read = async (database) => {
    const dates = listReviewDates(getWeekStart(today, firstWeekday));
    const activity = await listDailyActivity(database, { dates, timezone });
    return selectPreviewWeek(activity, { today, firstWeekday });
  };

  return useLocalQuery({
    queryKey: ['task', 'reviewPreview', today, timezone, firstWeekday],
    relatedTypes: ['teamMember', 'focusSession'],
    read,
  });
};
