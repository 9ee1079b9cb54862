import { createContext, memo, useContext, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import EmptyTodayRow from './EmptyTodayRow';
import TaskGroupHeader from './TaskGroupHeader';
import TaskRow from './TaskRow';
import { SPACING } from '../../constants/theme';
import { buildListItems, getGroupKey, OVERDUE_GROUP } from '../../domain/taskGroups';
import { usePendingIds } from '../../hooks/syncQueries';
import { useDeleteTask } from '../../hooks/taskMutations';
import { useTeamDirectory } from '../../hooks/teamQueries';
import { useToday } from '../../hooks/useClock';
import { useOpenTask } from '../../hooks/useOpenTask';
import RecyclingList from '../common/RecyclingList';

/** Each search keystroke renders the rows within twice this distance of the screen too. */
const DRAW_DISTANCE = 150;

/** By default FlashList would scroll to follow a completed task into the Done group. */
const FIXED_SCROLL_POSITION = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

const useRowHandlers = ({ onToggle, onPostpone }) => {
  const openTask = useOpenTask();
  const deleteTask = useDeleteTask();

  return useMemo(
    () => ({ onOpen: openTask, onToggle, onDelete: deleteTask, onPostpone }),
    [openTask, onToggle, deleteTask, onPostpone],
  );
};

/** Holds `applyToggle` of `useTaskCheckboxes`. A prop would make each toggle render the list. */
export const TaskToggleContext = createContext(null);

const ToggledTaskRow = ({ task, ...rowProps }) => {
  const applyToggle = useContext(TaskToggleContext);

  return <TaskRow task={applyToggle(task)} listedTask={task} {...rowProps} />;
};

/** `tasks` under their group headers, which show `counts`. Other props pass to `FlashList`. */
const TaskRows = ({
  tasks,
  counts,
  showsEmptyToday,
  onMoveToToday,
  onQuickAdd,
  onToggle,
  onPostpone,
  ...listProps
}) => {
  const today = useToday();
  const handlers = useRowHandlers({ onToggle, onPostpone });
  const directory = useTeamDirectory();
  const pendingIds = usePendingIds('task');

  const items = useMemo(
    () => buildListItems({ tasks, today, showsEmptyToday }),
    [tasks, today, showsEmptyToday],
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
      <ToggledTaskRow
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
    <RecyclingList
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
