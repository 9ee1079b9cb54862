import { StyleSheet, View } from 'react-native';

import SwipeableRow from './SwipeableRow';
import TaskRowContent, { TaskRowContext } from './TaskRowContent';
import { RADII, SPACING } from '../../constants/theme';
import { isTaskDone } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { useStableCallback } from '../../hooks/useStableCallback';
import { memoByValue } from '../common/memoByValue';

/** Returns the actions that `rights` allow, by name; each is `{ label, icon, tone, run }`. */
const useRowActions = ({ task, rights, handlers }) => {
  const { t } = useFormatters();
  const toggleTask = useStableCallback(() => handlers.onToggle(task));
  const deleteTask = useStableCallback(() => handlers.onDelete(task));

  const isDone = isTaskDone(task);
  const actions = {};

  if (rights.canChangeStatus) {
    actions.toggle = {
      label: t(isDone ? 'tasks.actions.reopen' : 'tasks.actions.complete'),
      icon: isDone ? 'arrow-undo' : 'checkmark-circle',
      tone: 'primary',
      run: toggleTask,
    };
  }
  if (rights.canEdit && !isDone) {
    actions.postpone = { label: t('tasks.actions.postpone'), run: () => handlers.onPostpone(task) };
  }
  if (rights.canDelete) {
    actions.delete = {
      label: t('tasks.actions.delete'),
      icon: 'trash',
      tone: 'danger',
      run: deleteTask,
    };
  }
  return actions;
};

const renderContent = (isSwiping) => <TaskRowContent isSwiping={isSwiping} />;

/**
 * `task` differs from `listedTask` after a toggle, until the row moves to its new group.
 * `handlers` is a stable object of `onOpen`, `onToggle`, `onPostpone` and `onDelete`.
 */
const TaskRow = ({ task, listedTask, isFirst, isLast, isPending, directory, handlers }) => {
  const actions = useRowActions({ task, rights: directory.getRights(task), handlers });
  const { onOpen } = handlers;

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <TaskRowContext value={{ task, listedTask, isFirst, isPending, directory, actions, onOpen }}>
        <SwipeableRow leadingAction={actions.toggle} trailingAction={actions.delete}>
          {renderContent}
        </SwipeableRow>
      </TaskRowContext>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.screen, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});

export default memoByValue(TaskRow);
