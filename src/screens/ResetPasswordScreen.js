import { useTranslation } from 'react-i18next';

import AuthScreen from '../components/accounts/AuthScreen';
import AuthSubmitButton from '../components/accounts/AuthSubmitButton';
import MailCodeField from '../components/accounts/MailCodeField';
import PasswordField from '../components/accounts/PasswordField';
import ResendCodePrompt from '../components/accounts/ResendCodePrompt';
import { resetPasswordSchema } from '../domain/accountForms';
import { useForgotPasswordMutation, useResetPasswordMutation } from '../hooks/authMutations';
import { useAccountForm } from '../hooks/useAccountForm';

const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation();
  const { email } = route.params;
  const resetPassword = useResetPasswordMutation();
  const requestCode = useForgotPasswordMutation();
  const { control, submit } = useAccountForm({
    schema: resetPasswordSchema,
    defaultValues: { resetCode: '', password: '' },
    mutation: resetPassword,
    onValid: (values) => resetPassword.mutate({ email, ...values }),
  });

  return (
    <AuthScreen
      icon="mail-unread"
      title={t('accounts.resetPassword.title')}
      message={t('accounts.resetPassword.message', { email })}
      footer={<ResendCodePrompt mutation={requestCode} variables={{ email }} />}
    >
      <MailCodeField control={control} name="resetCode" />
      <PasswordField
        isNew
        control={control}
        label={t('accounts.fields.newPassword')}
        onSubmitEditing={submit}
      />
      <AuthSubmitButton
        label={t('accounts.resetPassword.action')}
        mutation={resetPassword}
        onPress={submit}
      />
    </AuthScreen>
  );
};

export default ResetPasswordScreen;
