import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef } from 'react';
import { LayoutAnimation, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import EmptyTodayRow from './EmptyTodayRow';
import TaskGroupHeader from './TaskGroupHeader';
import TaskRow from './TaskRow';
import { SPACING } from '../../constants/theme';
import { buildListItems, getGroupKey, OVERDUE_GROUP } from '../../domain/taskGroups';
import { usePendingIds } from '../../hooks/syncQueries';
import { useDeleteTask, useToggleTask } from '../../hooks/taskMutations';
import { useTeamDirectory } from '../../hooks/teamQueries';
import { useToday } from '../../hooks/useClock';
import { useDelayedReorder } from '../../hooks/useDelayedReorder';
import { useOpenTask } from '../../hooks/useOpenTask';

/** Each search keystroke renders the rows within twice this distance of the screen too. */
const DRAW_DISTANCE = 150;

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

/** `tasks` under their group headers, which show `counts`. Other props pass to `FlashList`. */
const TaskRows = ({
  tasks,
  counts,
  showsEmptyToday,
  onMoveToToday,
  onQuickAdd,
  onPostpone,
  ...listProps
}) => {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const today = useToday();
  const { shownTasks, holdOrder } = useDelayedReorder(tasks, useRowAnimation(listRef));
  const handlers = useRowHandlers({ holdOrder, onPostpone });
  const directory = useTeamDirectory();
  const pendingIds = usePendingIds('task');

  const items = useMemo(
    () => buildListItems({ tasks: shownTasks, today, showsEmptyToday }),
    [shownTasks, today, showsEmptyToday],
  );
  const canMoveOverdue = tasks.some(
    (task) => getGroupKey(task, today) === OVERDUE_GROUP && directory.getRights(task).canEdit,
  );

  const renderItem = ({ item }) => {
    if (item.type === 'prompt') return <EmptyTodayRow />;

    if (item.type === 'header') {
      return (
        <TaskGroupHeader
          groupKey={item.groupKey}
          count={counts[item.groupKey]}
          onMoveToToday={canMoveOverdue ? onMoveToToday : undefined}
          onQuickAdd={onQuickAdd}
        />
      );
    }

    return (
      <TaskRow
        task={item.task}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isPending={pendingIds.has(item.task.id)}
        directory={directory}
        handlers={handlers}
      />
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.scrollEnd },
});

export default memo(TaskRows);
