import { StyleSheet } from 'react-native';

import { isTaskDone } from '../../domain/tasks';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../common/AppText';

/** The title of a task in a row, struck through when the task is done. */
const TaskTitle = ({ task, style }) => {
  const isDone = isTaskDone(task);

  return (
    <AppText
      variant="item"
      color={isDone ? 'textSecondary' : 'text'}
      numberOfLines={useIsLargeText() ? 3 : 1}
      style={[isDone && styles.done, style]}
    >
      {task.title}
    </AppText>
  );
};

const styles = StyleSheet.create({
  done: { textDecorationLine: 'line-through' },
});

export default TaskTitle;
