import { useTranslation } from 'react-i18next';

import { confirmEmailSchema } from '../../domain/accountForms';
import {
  useConfirmEmailMutation,
  useResendConfirmationMutation,
} from '../../hooks/accountMutations';
import { useAccountForm } from '../../hooks/useAccountForm';
import { showToast } from '../../services/toast';
import AuthSubmitButton from '../accounts/AuthSubmitButton';
import MailCodeField from '../accounts/MailCodeField';
import ResendCodePrompt from '../accounts/ResendCodePrompt';
import OfflineBanner from '../common/OfflineBanner';

const EmailConfirmationForm = ({ onConfirmed }) => {
  const { t } = useTranslation();
  const confirmEmail = useConfirmEmailMutation();
  const resendCode = useResendConfirmationMutation();

  const handleSuccess = () => {
    showToast({ message: t('accounts.confirmEmail.confirmed') });
    onConfirmed();
  };

  const { control, submit } = useAccountForm({
    schema: confirmEmailSchema,
    defaultValues: { confirmationCode: '' },
    mutation: confirmEmail,
    onValid: (values) => confirmEmail.mutate(values, { onSuccess: handleSuccess }),
  });

  return (
    <>
      <OfflineBanner message={t('accounts.offline')} />
      <MailCodeField control={control} name="confirmationCode" onSubmitEditing={submit} />
      <AuthSubmitButton
        label={t('accounts.confirmEmail.action')}
        mutation={confirmEmail}
        onPress={submit}
      />
      <ResendCodePrompt mutation={resendCode} />
    </>
  );
};

export default EmailConfirmationForm;
