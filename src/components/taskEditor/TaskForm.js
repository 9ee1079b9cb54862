import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DetailsGroup from './DetailsGroup';
import LostAccessSheet from './LostAccessSheet';
import PriorityControl from './PriorityControl';
import ScheduleGroup from './ScheduleGroup';
import SubtaskList from './SubtaskList';
import TitleCard from './TitleCard';
import { diffFormValues, fromFormValues, taskSchema, toFormValues } from '../../domain/taskForm';
import {
  useCreateTaskMutation,
  useDeleteTask,
  useEditTaskMutation,
} from '../../hooks/taskMutations';
import { useTeamDirectory } from '../../hooks/teamQueries';
import { useHasLostAccess } from '../../hooks/useHasLostAccess';
import { useLeaveEditor } from '../../hooks/useLeaveEditor';
import { useTimezone } from '../../hooks/useUser';
import DeferredContent from '../common/DeferredContent';
import EditorScreen from '../common/EditorScreen';

/** Edits `task` and its `subtasks`, or without `task` creates one from `initialValues`. */
const TaskForm = ({ task, subtasks, initialValues = {} }) => {
  const { t } = useTranslation();
  const timezone = useTimezone();
  const leaveEditor = useLeaveEditor();
  const { getRights } = useTeamDirectory();
  const createMutation = useCreateTaskMutation();
  const editMutation = useEditTaskMutation();
  const deleteTask = useDeleteTask();
  const hasLostAccess = useHasLostAccess(task);
  const [refusedValues, setRefusedValues] = useState(null);

  const [defaultValues] = useState(() => toFormValues(task ?? initialValues, subtasks));
  // `formState` stays out of the context, where each change of it would render every field.
  const { formState, ...form } = useForm({ defaultValues, resolver: zodResolver(taskSchema) });
  const saveMutation = task ? editMutation : createMutation;

  // A title typed in Quick add is unsaved from the start.
  const isDirty = formState.isDirty || Boolean(initialValues.title);
  const canDelete = Boolean(task) && !hasLostAccess && getRights(task).canDelete;
  const leaveOnSuccess = { onSuccess: () => leaveEditor() };

  const handleSave = (values) => {
    const variables = task
      ? { taskId: task.id, ...diffFormValues(defaultValues, values, timezone) }
      : fromFormValues(values);
    saveMutation.mutate(variables, leaveOnSuccess);
  };

  return (
    <FormProvider {...form}>
      <EditorScreen
        title={t(task ? 'tasks.editor.editTitle' : 'tasks.editor.newTitle')}
        isDirty={isDirty}
        isSaving={saveMutation.isPending || saveMutation.isSuccess}
        onSave={form.handleSubmit(hasLostAccess ? setRefusedValues : handleSave)}
        deleteLabel={t('tasks.editor.delete')}
        onDelete={canDelete && (() => deleteTask(task, leaveOnSuccess))}
      >
        <TitleCard autoFocus={defaultValues.title === ''} />
        <PriorityControl />
        <ScheduleGroup />
        <DeferredContent>
          <SubtaskList />
          <DetailsGroup task={task} />
        </DeferredContent>
      </EditorScreen>
      <LostAccessSheet values={refusedValues} onClose={() => setRefusedValues(null)} />
    </FormProvider>
  );
};

export default TaskForm;
