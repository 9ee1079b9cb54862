import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelSubscriptionMutation } from '../../hooks/billingQueries';
import { useIsOnline } from '../../hooks/syncQueries';
import { useServices } from '../../hooks/useServices';
import Button from '../common/Button';
import ConfirmationSheet from '../common/ConfirmationSheet';

/** Stays mounted after a cancellation, without its button, so that the sheet can close. */
const CancelSubscriptionButton = ({ state, endDateText }) => {
  const { t } = useTranslation();
  const { canPurchase } = useServices().billing;
  const isOnline = useIsOnline();
  const cancelMutation = useCancelSubscriptionMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isRenewing = state === 'active' || state === 'past_due';
  const message = canPurchase
    ? t('premium.cancel.message', { context: state, date: endDateText })
    : t('premium.cancel.storeMessage');

  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      {isRenewing && (
        <Button
          label={t('premium.cancel.label')}
          variant="plain"
          tone="danger"
          isDisabled={!isOnline}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title={t('premium.cancel.title')}
        message={message}
        confirmLabel={t(`premium.cancel.${canPurchase ? 'confirm' : 'openStore'}`)}
        cancelLabel={t('premium.cancel.keep')}
        isBusy={cancelMutation.isPending}
        onConfirm={() => cancelMutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
};

export default CancelSubscriptionButton;
