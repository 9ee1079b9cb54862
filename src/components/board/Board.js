import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import BoardCard from './BoardCard';
import BoardColumn from './BoardColumn';
import DraggedCard from './DraggedCard';
import MoveTaskSheet from './MoveTaskSheet';
import { useBoardDrag } from './useBoardDrag';
import { useBoardScroll } from './useBoardScroll';
import { SPACING } from '../../constants/theme';
import { STATUSES } from '../../domain/tasks';
import { findAssignee } from '../../domain/teamDirectory';
import { usePendingIds } from '../../hooks/syncQueries';
import { useMoveTask } from '../../hooks/teamMutations';
import { useTeamDirectory, useUnreadTasks } from '../../hooks/teamQueries';
import { useOpenTask } from '../../hooks/useOpenTask';
import SegmentedControl from '../common/SegmentedControl';

/** Returns `value` as it was when `isFrozen` last became true, and otherwise unchanged. */
const useFrozenValue = (value, isFrozen) => {
  const [lastValue, setLastValue] = useState(value);
  if (!isFrozen && value !== lastValue) setLastValue(value);

  return isFrozen ? lastValue : value;
};

const findTask = (columns, taskId) =>
  taskId === null
    ? undefined
    : columns.flatMap((column) => column.tasks).find(({ id }) => id === taskId);

/** The columns of `board`. Render it directly in a `Screen`, whose origin is the window's. */
const Board = ({ board, onLoadMore }) => {
  const { t } = useTranslation();
  const { membersById, getRights } = useTeamDirectory();
  const unreadTasks = useUnreadTasks();
  const pendingIds = usePendingIds('task');
  const openTask = useOpenTask();
  const moveTask = useMoveTask();
  const [heldTaskId, setHeldTaskId] = useState(null);
  const { geometry, scrollRef, scrollX, currentIndex, handleScroll, scrollToColumn } =
    useBoardScroll();
  const { draggedTaskId, targetStatus, pointer, liftProgress, createDragGesture } = useBoardDrag({
    geometry,
    scrollRef,
    scrollX,
    onMove: moveTask,
    onHold: setHeldTaskId,
  });

  // A teammate's change must not recycle the cell that owns the running gesture.
  const { columns, counts } = useFrozenValue(board, draggedTaskId !== null);
  const draggedTask = findTask(columns, draggedTaskId);

  const renderCard = useCallback(
    ({ item: task }) => (
      <BoardCard
        task={task}
        assignee={findAssignee(task, membersById)}
        unread={unreadTasks.find(({ taskId }) => taskId === task.id)}
        isPending={pendingIds.has(task.id)}
        isMovable={getRights(task).canChangeStatus}
        isDragged={task.id === draggedTaskId}
        createDragGesture={createDragGesture}
        onOpen={openTask}
        onMove={moveTask}
      />
    ),
    [
      membersById,
      unreadTasks,
      pendingIds,
      getRights,
      draggedTaskId,
      createDragGesture,
      openTask,
      moveTask,
    ],
  );

  const columnOptions = STATUSES.map((status, index) => ({
    value: index,
    label: t('teams.board.columnLabel', {
      status: t(`tasks.statuses.${status}`),
      count: counts[status],
    }),
  }));

  return (
    <>
      {geometry.maxScrollX > 0 && (
        <SegmentedControl
          label={t('teams.board.columns')}
          options={columnOptions}
          value={currentIndex}
          onChange={scrollToColumn}
          style={styles.tabs}
        />
      )}
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        contentContainerStyle={[
          styles.columns,
          { gap: geometry.gap, paddingHorizontal: geometry.margin },
        ]}
      >
        {columns.map(({ status, tasks }) => (
          <BoardColumn
            key={status}
            status={status}
            tasks={tasks}
            totalCount={counts[status]}
            width={geometry.columnWidth}
            isTarget={status === targetStatus && status !== draggedTask?.status}
            renderCard={renderCard}
            onLoadMore={onLoadMore}
          />
        ))}
      </Animated.ScrollView>
      {draggedTask && (
        <DraggedCard
          task={draggedTask}
          assignee={findAssignee(draggedTask, membersById)}
          columnWidth={geometry.columnWidth}
          pointer={pointer}
          liftProgress={liftProgress}
        />
      )}
      <MoveTaskSheet
        task={findTask(columns, heldTaskId)}
        onMove={moveTask}
        onClose={() => setHeldTaskId(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.screen, marginBottom: 12 },
  columns: { paddingBottom: 12 },
});

export default Board;
