import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOutMutation } from '../../hooks/authMutations';
import { usePendingChangeCount } from '../../hooks/syncQueries';
import ConfirmationSheet from '../common/ConfirmationSheet';
import FormRow from '../common/FormRow';

/** Signing out deletes the local database, so the confirmation counts the unsynced changes. */
const SignOutRow = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = usePendingChangeCount();
  const signOut = useSignOutMutation();

  const syncedProps = {
    title: t('settings.signOut.title'),
    message: t('settings.signOut.message'),
    confirmLabel: t('settings.signOut.label'),
    tone: 'primary',
  };
  const unsyncedProps = {
    title: t('settings.signOut.unsyncedTitle', { count }),
    message: t('settings.signOut.unsyncedMessage', { count }),
    confirmLabel: t('settings.signOut.unsyncedConfirm'),
  };

  return (
    <>
      <FormRow
        icon="log-out"
        tone="neutral"
        label={t('settings.signOut.label')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isVisible={isOpen}
        isBusy={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setIsOpen(false)}
        {...(count > 0 ? unsyncedProps : syncedProps)}
      />
    </>
  );
};

export default SignOutRow;
