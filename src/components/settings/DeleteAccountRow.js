import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DeletionConsequences from './DeletionConsequences';
import { useDeleteAccountMutation } from '../../hooks/authMutations';
import { useIsOnline } from '../../hooks/syncQueries';
import { useTeamDirectory } from '../../hooks/teamQueries';
import { useSession } from '../../hooks/useSession';
import { showErrorToast, showToast } from '../../services/toast';
import ConfirmationSheet from '../common/ConfirmationSheet';
import ErrorState from '../common/ErrorState';
import FormRow from '../common/FormRow';
import OfflineBanner from '../common/OfflineBanner';

const DeleteAccountRow = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isOnline = useIsOnline();
  const { syncNow } = useSession();
  const directory = useTeamDirectory();
  const deleteAccount = useDeleteAccountMutation();

  const handleOpen = () => {
    setIsOpen(true);

    // The confirmation must name the teams as they are on the server.
    syncNow();
  };

  // A success unmounts this component, which would drop the callbacks of `mutate`.
  const handleConfirm = () =>
    deleteAccount
      .mutateAsync()
      .then(() => showToast({ message: t('settings.deleteAccount.deleted') }), showErrorToast);

  return (
    <>
      <FormRow
        icon="trash"
        tone="danger"
        label={t('settings.deleteAccount.label')}
        labelColor="danger"
        onPress={handleOpen}
      />
      <ConfirmationSheet
        isVisible={isOpen}
        title={t('settings.deleteAccount.title')}
        message={t('settings.deleteAccount.message')}
        confirmLabel={t('settings.deleteAccount.confirm')}
        isBusy={deleteAccount.isPending}
        isConfirmDisabled={!isOnline || directory.isPending || directory.isError}
        onConfirm={handleConfirm}
        onClose={() => setIsOpen(false)}
      >
        <OfflineBanner message={t('settings.deleteAccount.offline')} />
        {directory.isError && <ErrorState isCompact onRetry={directory.refetch} />}
        <DeletionConsequences teams={directory.teams} />
      </ConfirmationSheet>
    </>
  );
};

export default DeleteAccountRow;
