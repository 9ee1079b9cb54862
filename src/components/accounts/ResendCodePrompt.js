import { useTranslation } from 'react-i18next';

import AuthPrompt from './AuthPrompt';
import { getAuthErrorMessage } from '../../hooks/authMutations';
import { showToast } from '../../services/toast';

/** Mails another code through `mutation`, called with `variables`. */
const ResendCodePrompt = ({ mutation, variables }) => {
  const { t } = useTranslation();

  const handleResend = () =>
    mutation.mutate(variables, {
      onSuccess: () => showToast({ message: t('accounts.resend.sent') }),
      onError: (error) => showToast({ message: getAuthErrorMessage(error), tone: 'danger' }),
    });

  return (
    <AuthPrompt
      question={t('accounts.resend.prompt')}
      label={t('accounts.resend.action')}
      isDisabled={mutation.isPending}
      onPress={handleResend}
    />
  );
};

export default ResendCodePrompt;
