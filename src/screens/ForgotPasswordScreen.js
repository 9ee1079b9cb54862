import { useTranslation } from 'react-i18next';

import AuthScreen from '../components/accounts/AuthScreen';
import AuthSubmitButton from '../components/accounts/AuthSubmitButton';
import EmailField from '../components/accounts/EmailField';
import { forgotPasswordSchema } from '../domain/accountForms';
import { useForgotPasswordMutation } from '../hooks/authMutations';
import { useAccountForm } from '../hooks/useAccountForm';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const requestCode = useForgotPasswordMutation();

  const handleValid = ({ email }) =>
    requestCode.mutate(
      { email },
      { onSuccess: () => navigation.navigate('ResetPassword', { email }) },
    );

  const { control, submit } = useAccountForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? '' },
    mutation: requestCode,
    onValid: handleValid,
  });

  return (
    <AuthScreen
      icon="key"
      title={t('accounts.forgotPassword.title')}
      message={t('accounts.forgotPassword.message')}
    >
      <EmailField control={control} returnKeyType="send" onSubmitEditing={submit} />
      <AuthSubmitButton
        label={t('accounts.forgotPassword.action')}
        mutation={requestCode}
        onPress={submit}
      />
    </AuthScreen>
  );
};

export default ForgotPasswordScreen;
