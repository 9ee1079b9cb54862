import { useTranslation } from 'react-i18next';

import EditorPlaceholder from '../components/common/EditorPlaceholder';
import EmptyState from '../components/common/EmptyState';
import TaskForm from '../components/taskEditor/TaskForm';
import { useTaskSnapshotQuery } from '../hooks/taskQueries';

const StoredTaskEditor = ({ taskId }) => {
  const { t } = useTranslation();
  const query = useTaskSnapshotQuery(taskId);

  if (query.data?.canEdit) {
    return <TaskForm task={query.data.task} subtasks={query.data.subtasks} />;
  }

  const reason = query.data ? 'locked' : 'missing';

  return (
    <EditorPlaceholder title={t('tasks.editor.editTitle')} query={query}>
      <EmptyState
        icon={query.data ? 'lock-closed' : 'trash'}
        tone="warning"
        title={t(`tasks.editor.${reason}Title`)}
        message={t(`tasks.editor.${reason}Message`)}
      />
    </EditorPlaceholder>
  );
};

const TaskEditorScreen = ({ route }) => {
  const { taskId, initialValues } = route.params ?? {};

  if (taskId) return <StoredTaskEditor key={taskId} taskId={taskId} />;
  return <TaskForm initialValues={initialValues} />;
};

export default TaskEditorScreen;
