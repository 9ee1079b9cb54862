import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { LayoutAnimation, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import TaskListPlaceholder from './TaskListPlaceholder';
import TaskRows, { TaskToggleContext } from './TaskRows';
import { SPACING } from '../../constants/theme';
import { useMoveOverdueTasks } from '../../hooks/taskMutations';
import { useTaskListQuery } from '../../hooks/taskQueries';
import { useToday } from '../../hooks/useClock';
import { useFrozenValue } from '../../hooks/useFrozenValue';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTaskCheckboxes } from '../../hooks/useTaskCheckboxes';
import { useTaskCriteria } from '../../hooks/useTaskCriteria';
import ErrorState from '../common/ErrorState';

const NO_DATA = { tasks: [], counts: {} };

/** Returns a stable function that animates the next change of the rows of `listRef`. */
const useRowAnimation = (listRef) => {
  const isMotionReduced = useReducedMotion();

  return useCallback(() => {
    if (isMotionReduced) return;

    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(LayoutAnimation.create(220, 'easeInEaseOut', 'opacity'));
  }, [listRef, isMotionReduced]);
};

/**
 * The tasks that match the current search and filters, under `header`. A keystroke or a toggle
 * leaves the props of `TaskRows` unchanged, so the list renders only when new tasks arrive.
 */
const TaskList = ({ header, onScroll, onAdd, onQuickAdd, onPostpone }) => {
  const today = useToday();
  const { criteria, isFiltered } = useTaskCriteria();
  const query = useTaskListQuery(criteria);
  const moveOverdueTasks = useMoveOverdueTasks();

  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { toggleTask, applyToggle, isHolding } = useTaskCheckboxes(useRowAnimation(listRef));

  const { isError, refetch } = query;
  const { tasks, counts } = useFrozenValue(query.data ?? NO_DATA, isHolding);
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
    <TaskToggleContext value={applyToggle}>
      <TaskRows
        ref={listRef}
        tasks={tasks}
        counts={counts}
        showsEmptyToday={counts[today] === undefined && !isFiltered && !query.isPlaceholderData}
        ListHeaderComponent={headerWithError}
        ListEmptyComponent={placeholder}
        onEndReached={handleEndReached}
        onScroll={onScroll}
        onMoveToToday={handleMoveToToday}
        onQuickAdd={onQuickAdd}
        onToggle={toggleTask}
        onPostpone={onPostpone}
      />
    </TaskToggleContext>
  );
};

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.screen, marginTop: SPACING.cardGap },
});

export default TaskList;
