import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import HabitReminderRow from './HabitReminderRow';
import HabitScheduleRow from './HabitScheduleRow';
import { habitFormSchema, toHabitFormValues } from '../../domain/habitForm';
import { pickChangedFields } from '../../domain/objects';
import { useSaveHabitMutation } from '../../hooks/habitQueries';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useLeaveEditor } from '../../hooks/useLeaveEditor';
import CategoryRow from '../categories/CategoryRow';
import EditorScreen from '../common/EditorScreen';
import FormGroup from '../common/FormGroup';
import TitleCard from '../goals/TitleCard';

/** The habit editor. `habit` is undefined for a new habit. */
const HabitForm = ({ habit }) => {
  const { t } = useTranslation();
  const leaveEditor = useLeaveEditor();
  const saveMutation = useSaveHabitMutation();
  const deleteMutation = useDeleteWithUndo('habit');
  const initialValues = toHabitFormValues(habit);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(habitFormSchema),
    defaultValues: initialValues,
  });

  const handleSave = (values) => {
    const changes = habit ? pickChangedFields(initialValues, values) : values;
    saveMutation.mutate({ habitId: habit?.id, changes }, { onSuccess: () => leaveEditor() });
  };

  // The habit's detail screen, which lies under the editor, closes too.
  const handleDelete = () =>
    deleteMutation.mutate(
      { id: habit.id, name: habit.title },
      { onSuccess: () => leaveEditor(StackActions.popToTop()) },
    );

  return (
    <EditorScreen
      title={t(habit ? 'habits.editor.edit' : 'habits.editor.new')}
      isDirty={formState.isDirty}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      deleteLabel={t('habits.editor.delete')}
      onSave={handleSubmit(handleSave)}
      onDelete={habit && handleDelete}
    >
      <TitleCard control={control} placeholder={t('habits.editor.titleHint')} autoFocus={!habit} />

      <FormGroup>
        <HabitScheduleRow control={control} isExistingHabit={Boolean(habit)} />
        <HabitReminderRow control={control} />
      </FormGroup>

      <FormGroup>
        <CategoryRow control={control} />
      </FormGroup>
    </EditorScreen>
  );
};

export default HabitForm;
