import { useTaskCountsQuery } from './taskQueries';
import { useFormatters } from './useFormatters';
import { OVERDUE_GROUP } from '../domain/taskGroups';
import { joinDetails } from '../domain/text';

/** Returns "3 left today · 2 overdue", whatever the filters. */
export const useDaySummary = () => {
  const { t, today } = useFormatters();
  const { data: counts } = useTaskCountsQuery({});
  if (!counts) return ' ';

  const parts = [
    counts[today] && t('tasks.summary.left', { count: counts[today] }),
    counts[OVERDUE_GROUP] && t('tasks.summary.overdue', { count: counts[OVERDUE_GROUP] }),
  ];
  return joinDetails(parts) || t('tasks.summary.clear');
};
