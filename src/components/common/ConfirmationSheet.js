import { useTranslation } from 'react-i18next';

import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

/**
 * Asks before an action. `onConfirm` does not close it: the owner does, when the action ends.
 * Cancel calls `onClose`. Children appear under `message`. `tone` colours the main button.
 */
const ConfirmationSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  tone = 'danger',
  isBusy = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();

  const buttons = (
    <>
      <Button
        label={confirmLabel}
        tone={tone}
        isBusy={isBusy}
        isDisabled={isConfirmDisabled}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="muted" onPress={onClose} />
    </>
  );

  return (
    <Sheet headerAction={null} footer={buttons} onClose={onClose} {...sheetProps}>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      {children}
    </Sheet>
  );
};

export default ConfirmationSheet;
