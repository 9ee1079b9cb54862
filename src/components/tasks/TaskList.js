import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { LayoutAnimation, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import EmptyTodayRow from './EmptyTodayRow';
import TaskGroupHeader from './TaskGroupHeader';
import TaskListPlaceholder from './TaskListPlaceholder';
import TaskRow from './TaskRow';
import { SPACING } from '../../constants/theme';
import { buildListItems, getGroupKey, OVERDUE_GROUP } from '../../domain/taskGroups';
import { useSubtaskProgress } from '../../hooks/subtaskQueries';
import { usePendingIds } from '../../hooks/syncQueries';
import { useDeleteTask, useMoveOverdueTasks, useToggleTask } from '../../hooks/taskMutations';
import { useTaskCountsQuery, useTaskListQuery } from '../../hooks/taskQueries';
import { useTeamDirectory } from '../../hooks/teamQueries';
import { useToday } from '../../hooks/useClock';
import { useDelayedReorder } from '../../hooks/useDelayedReorder';
import { useOpenTask } from '../../hooks/useOpenTask';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTaskCriteria } from '../../hooks/useTaskCriteria';
import ErrorState from '../common/ErrorState';

const NO_TASKS = [];

/** By default FlashList would scroll to follow a completed task into the Done group. */
const FIXED_SCROLL_POSITION = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** Returns a stable function that animates the next change of the rows of `listRef`. */
const useRowAnimation = (listRef) => {
  const isMotionReduced = useReducedMotion();

  return useCallback(() => {
    if (isMotionReduced) return;

    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(LayoutAnimation.create(220, 'easeInEaseOut', 'opacity'));
  }, [listRef, isMotionReduced]);
};

const useRowHandlers = ({ holdOrder, onPostpone }) => {
  const openTask = useOpenTask();
  const toggleTask = useToggleTask();
  const deleteTask = useDeleteTask();

  return useMemo(() => {
    const handleToggle = (task) => {
      holdOrder(task.id);
      toggleTask(task);
    };

    return { onOpen: openTask, onToggle: handleToggle, onDelete: deleteTask, onPostpone };
  }, [openTask, toggleTask, deleteTask, holdOrder, onPostpone]);
};

/** The tasks that match the current search and filters, grouped, under `header`. */
const TaskList = ({ header, onScroll, onAdd, onQuickAdd, onPostpone }) => {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const today = useToday();
  const { criteria, isFiltered } = useTaskCriteria();
  const query = useTaskListQuery(criteria);
  const { data: counts } = useTaskCountsQuery(criteria);
  const tasks = query.data ?? NO_TASKS;

  const { shownTasks, holdOrder } = useDelayedReorder(tasks, useRowAnimation(listRef));
  const handlers = useRowHandlers({ holdOrder, onPostpone });
  const moveOverdueTasks = useMoveOverdueTasks();
  const directory = useTeamDirectory();
  const pendingIds = usePendingIds('task');
  const progressByTaskId = useSubtaskProgress(shownTasks.map(({ id }) => id));

  const showsEmptyToday = !isFiltered && !query.isPlaceholderData && counts?.[today] === undefined;
  const items = useMemo(
    () => buildListItems({ tasks: shownTasks, today, showsEmptyToday }),
    [shownTasks, today, showsEmptyToday],
  );
  const canMoveOverdue = tasks.some(
    (task) => getGroupKey(task, today) === OVERDUE_GROUP && directory.getRights(task).canEdit,
  );

  const handleMoveToToday = useStableCallback(() => moveOverdueTasks(criteria));

  const renderItem = ({ item }) => {
    if (item.type === 'prompt') return <EmptyTodayRow />;

    if (item.type === 'header') {
      return (
        <TaskGroupHeader
          groupKey={item.groupKey}
          count={counts?.[item.groupKey]}
          onMoveToToday={canMoveOverdue ? handleMoveToToday : undefined}
          onQuickAdd={onQuickAdd}
        />
      );
    }

    return (
      <TaskRow
        task={item.task}
        isFirst={item.isFirst}
        isLast={item.isLast}
        progress={progressByTaskId[item.task.id]}
        isPending={pendingIds.has(item.task.id)}
        directory={directory}
        handlers={handlers}
      />
    );
  };

  const handleEndReached = () => {
    // Without `cancelRefetch: false` this would abort the refetch that follows a write.
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={
        <>
          {header}
          {query.isError && items.length > 0 && (
            <ErrorState isCompact onRetry={query.refetch} style={styles.error} />
          )}
        </>
      }
      ListEmptyComponent={
        <TaskListPlaceholder
          query={query}
          isFiltered={isFiltered}
          onAdd={onAdd}
          onQuickAdd={onQuickAdd}
        />
      }
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      onEndReached={handleEndReached}
      onEndReachedThreshold={2}
      onScroll={onScroll}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.scrollEnd },
  error: { marginHorizontal: SPACING.screen, marginTop: SPACING.cardGap },
});

export default TaskList;
