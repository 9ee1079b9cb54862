import { useTranslation } from 'react-i18next';

import EditorScreen from '../components/common/EditorScreen';
import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import Skeleton from '../components/common/Skeleton';
import TaskForm from '../components/taskEditor/TaskForm';
import { RADII } from '../constants/theme';
import { useTaskSnapshotQuery } from '../hooks/taskQueries';

/** What the editor shows in place of the form: loading, a failure, or why there is no form. */
const EditorPlaceholder = ({ query }) => {
  const { t } = useTranslation();

  if (query.isPending) return <Skeleton count={3} height={120} radius={RADII.card} />;
  if (query.isError) return <ErrorState onRetry={query.refetch} />;

  const reason = query.data ? 'locked' : 'missing';
  return (
    <EmptyState
      icon={query.data ? 'lock-closed' : 'trash'}
      tone="warning"
      title={t(`tasks.editor.${reason}Title`)}
      message={t(`tasks.editor.${reason}Message`)}
    />
  );
};

const StoredTaskEditor = ({ taskId }) => {
  const { t } = useTranslation();
  const query = useTaskSnapshotQuery(taskId);

  if (query.data?.canEdit)
    return <TaskForm task={query.data.task} subtasks={query.data.subtasks} />;

  return (
    <EditorScreen title={t('tasks.editor.editTitle')}>
      <EditorPlaceholder query={query} />
    </EditorScreen>
  );
};

const TaskEditorScreen = ({ route }) => {
  const { taskId, initialValues } = route.params ?? {};

  if (taskId) return <StoredTaskEditor key={taskId} taskId={taskId} />;
  return <TaskForm initialValues={initialValues} />;
};

export default TaskEditorScreen;
