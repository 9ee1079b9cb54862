import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import GoalDeadlineRow from './GoalDeadlineRow';
import GoalInputRow from './GoalInputRow';
import TitleCard from './TitleCard';
import { goalFormSchema, toGoalFormValues } from '../../domain/goalForm';
import { pickChangedFields } from '../../domain/objects';
import { useSaveGoalMutation } from '../../hooks/goalQueries';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useFormatters } from '../../hooks/useFormatters';
import { useLeaveEditor } from '../../hooks/useLeaveEditor';
import CategoryRow from '../categories/CategoryRow';
import EditorScreen from '../common/EditorScreen';
import FormGroup from '../common/FormGroup';

/** The goal editor. `goal` is undefined for a new goal. */
const GoalForm = ({ goal }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const leaveEditor = useLeaveEditor();
  const saveMutation = useSaveGoalMutation();
  const deleteMutation = useDeleteWithUndo('goal');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: toGoalFormValues(goal, formatNumber),
  });

  const mutationOptions = { onSuccess: () => leaveEditor() };

  const handleSave = (values) => {
    const changes = goal ? pickChangedFields(goal, values) : values;
    saveMutation.mutate({ goalId: goal?.id, changes }, mutationOptions);
  };

  const handleDelete = () =>
    deleteMutation.mutate({ id: goal.id, name: goal.title }, mutationOptions);

  return (
    <EditorScreen
      title={t(goal ? 'goals.editor.edit' : 'goals.editor.new')}
      isDirty={formState.isDirty}
      isSaving={saveMutation.isPending || saveMutation.isSuccess}
      deleteLabel={t('goals.editor.delete')}
      onSave={handleSubmit(handleSave)}
      onDelete={goal && handleDelete}
    >
      <TitleCard control={control} placeholder={t('goals.editor.titleHint')} autoFocus={!goal} />

      <FormGroup>
        <GoalInputRow
          control={control}
          name="target"
          icon="trophy"
          label={t('goals.editor.target')}
          placeholder={t('goals.editor.targetHint')}
          inputMode="decimal"
        />
        <GoalInputRow
          control={control}
          name="unit"
          icon="pricetag"
          label={t('goals.editor.unit')}
          placeholder={t('goals.editor.unitHint')}
          autoCapitalize="none"
        />
        <GoalInputRow
          control={control}
          name="current"
          icon="trending-up"
          label={t('goals.editor.current')}
          placeholder={formatNumber(0)}
          inputMode="decimal"
        />
      </FormGroup>

      <FormGroup>
        <GoalDeadlineRow control={control} />
        <CategoryRow control={control} />
      </FormGroup>
    </EditorScreen>
  );
};

export default GoalForm;
