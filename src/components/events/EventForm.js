import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import EventNotesCard from './EventNotesCard';
import EventOptionsGroup from './EventOptionsGroup';
import EventTimesGroup from './EventTimesGroup';
import EventTitleCard from './EventTitleCard';
import OverlapPreview from './OverlapPreview';
import ScopeSheet from './ScopeSheet';
import {
  eventFormSchema,
  getEventChanges,
  toEventFields,
  toEventFormValues,
} from '../../domain/eventForm';
import {
  useCreateEventMutation,
  useDeleteEventMutation,
  useEditEventMutation,
} from '../../hooks/eventMutations';
import { useLeaveEditor } from '../../hooks/useLeaveEditor';
import { useScopePrompt } from '../../hooks/useScopePrompt';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import { useTimezone } from '../../hooks/useUser';
import DeferredContent from '../common/DeferredContent';
import EditorScreen from '../common/EditorScreen';

/** Edits `occurrence`, or creates an event without one. `fields` are read once, on mount. */
const EventForm = ({ fields, occurrence }) => {
  const { t } = useTranslation();
  const timezone = useTimezone();
  const leaveEditor = useLeaveEditor();
  const runAfterSheetCloses = useAfterSheetCloses();
  const { askScope, scopeSheetProps } = useScopePrompt();
  const createMutation = useCreateEventMutation();
  const editMutation = useEditEventMutation();
  const deleteMutation = useDeleteEventMutation();

  const [initialValues] = useState(() => toEventFormValues(fields, timezone));
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(eventFormSchema),
  });

  const leaveOnSuccess = { onSuccess: () => runAfterSheetCloses(leaveEditor) };
  const isSaving = [createMutation, editMutation].some(
    ({ isPending, isSuccess }) => isPending || isSuccess,
  );

  const mutateOccurrence = async (mutation, { changes, ...request }) => {
    const { eventId, originalStart, title, isRecurring } = occurrence;

    const scope = isRecurring ? await askScope({ title, ...request }) : 'all';
    if (scope) mutation.mutate({ eventId, originalStart, scope, changes }, leaveOnSuccess);
  };

  const saveEvent = (values) => {
    if (!occurrence) return createMutation.mutate(toEventFields(values, timezone), leaveOnSuccess);

    const changes = getEventChanges({ values, initialValues, timezone });
    if (Object.keys(changes).length === 0) return leaveEditor();

    return mutateOccurrence(editMutation, { changes, isRuleChanged: 'recurrenceRule' in changes });
  };

  const handleTimesChange = useCallback(
    (times) => setValue('times', times, { shouldDirty: true, shouldValidate: true }),
    [setValue],
  );

  return (
    <EditorScreen
      title={t(occurrence ? 'events.editTitle' : 'events.newTitle')}
      isDirty={formState.isDirty}
      isSaving={isSaving}
      deleteLabel={t('events.delete')}
      onSave={handleSubmit(saveEvent)}
      onDelete={occurrence && (() => mutateOccurrence(deleteMutation, { isDelete: true }))}
    >
      <EventTitleCard control={control} isNew={!occurrence} />
      <EventTimesGroup control={control} onTimesChange={handleTimesChange} />
      <DeferredContent>
        <OverlapPreview control={control} occurrenceKey={occurrence?.key} />
        <EventOptionsGroup control={control} />
        <EventNotesCard control={control} />
      </DeferredContent>
      <ScopeSheet {...scopeSheetProps} />
    </EditorScreen>
  );
};

export default EventForm;
