import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import ConfirmationSheet from './ConfirmationSheet';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';

/** Asks before the screen is left while `isDirty`, except through `useLeaveEditor`. */
const DiscardPrompt = ({ isDirty }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAfterSheetCloses = useAfterSheetCloses();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    Keyboard.dismiss();

    if (action.isConfirmed) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const handleDiscard = () => {
    setBlockedAction(null);
    if (blockedAction) runAfterSheetCloses(() => navigation.dispatch(blockedAction));
  };

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={handleDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardPrompt;
