import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import TaskListPlaceholder from './TaskListPlaceholder';
import TaskRows from './TaskRows';
import { SPACING } from '../../constants/theme';
import { useMoveOverdueTasks } from '../../hooks/taskMutations';
import { useTaskListQuery } from '../../hooks/taskQueries';
import { useToday } from '../../hooks/useClock';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTaskCriteria } from '../../hooks/useTaskCriteria';
import ErrorState from '../common/ErrorState';

const NO_DATA = { tasks: [], counts: {} };

/**
 * The tasks that match the current search and filters, under `header`. A keystroke leaves the
 * props of `TaskRows` unchanged, so the rows render only when its results arrive.
 */
const TaskList = ({ header, onScroll, onAdd, onQuickAdd, onPostpone }) => {
  const today = useToday();
  const { criteria, isFiltered } = useTaskCriteria();
  const query = useTaskListQuery(criteria);
  const moveOverdueTasks = useMoveOverdueTasks();

  const { isError, refetch } = query;
  const { tasks, counts } = query.data ?? NO_DATA;
  const isEmpty = tasks.length === 0;

  const handleMoveToToday = useStableCallback(() => moveOverdueTasks(criteria));
  const handleEndReached = useStableCallback(() => {
    // Without `cancelRefetch: false` this would abort the refetch that follows a write.
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  });

  const headerWithError = useMemo(
    () => (
      <>
        {header}
        {isError && !isEmpty && <ErrorState isCompact onRetry={refetch} style={styles.error} />}
      </>
    ),
    [header, isError, isEmpty, refetch],
  );

  const placeholder = isEmpty && (
    <TaskListPlaceholder
      query={query}
      isFiltered={isFiltered}
      onAdd={onAdd}
      onQuickAdd={onQuickAdd}
    />
  );

  return (
    <TaskRows
      tasks={tasks}
      counts={counts}
      showsEmptyToday={counts[today] === undefined && !isFiltered && !query.isPlaceholderData}
      ListHeaderComponent={headerWithError}
      ListEmptyComponent={placeholder}
      onEndReached={handleEndReached}
      onScroll={onScroll}
      onMoveToToday={handleMoveToToday}
      onQuickAdd={onQuickAdd}
      onPostpone={onPostpone}
    />
  );
};

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.screen, marginTop: SPACING.cardGap },
});

export default TaskList;
