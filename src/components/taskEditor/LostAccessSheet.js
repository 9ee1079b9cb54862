import { useTranslation } from 'react-i18next';

import { fromFormValues } from '../../domain/taskForm';
import { changeTeam } from '../../domain/teamAssignment';
import { useCreateTaskMutation } from '../../hooks/taskMutations';
import { useLeaveEditor } from '../../hooks/useLeaveEditor';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import { showToast } from '../../services/toast';
import ConfirmationSheet from '../common/ConfirmationSheet';

/** The subtasks drop their ids, which belong to the team's records. */
const buildPersonalCopy = (values) => {
  const { fields, subtasks } = fromFormValues({ ...values, ...changeTeam(values, null) });

  return { fields, subtasks: subtasks.map((subtask) => ({ ...subtask, id: undefined })) };
};

/** Offers to save the form `values` of a team task as a personal task. Closed while they are null. */
const LostAccessSheet = ({ values, onClose }) => {
  const { t } = useTranslation();
  const leaveEditor = useLeaveEditor();
  const runAfterSheetCloses = useAfterSheetCloses();
  const createMutation = useCreateTaskMutation();

  const handleSaved = () => {
    onClose();
    runAfterSheetCloses(() => {
      leaveEditor();
      showToast({ message: t('tasks.lostAccess.saved') });
    });
  };

  return (
    <ConfirmationSheet
      isVisible={values !== null}
      title={t('tasks.lostAccess.title')}
      message={t('tasks.lostAccess.message')}
      confirmLabel={t('tasks.lostAccess.confirm')}
      cancelLabel={t('common.discard.cancel')}
      tone="primary"
      isBusy={createMutation.isPending || createMutation.isSuccess}
      onConfirm={() => createMutation.mutate(buildPersonalCopy(values), { onSuccess: handleSaved })}
      onClose={onClose}
    />
  );
};

export default LostAccessSheet;
