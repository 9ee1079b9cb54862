import { useTranslation } from 'react-i18next';

import AppleSignIn from '../components/accounts/AppleSignIn';
import AuthPrompt from '../components/accounts/AuthPrompt';
import AuthScreen from '../components/accounts/AuthScreen';
import AuthSubmitButton from '../components/accounts/AuthSubmitButton';
import EmailField from '../components/accounts/EmailField';
import PasswordField from '../components/accounts/PasswordField';
import AppText from '../components/common/AppText';
import { signUpSchema } from '../domain/accountForms';
import { useSignUpMutation } from '../hooks/authMutations';
import { useAccountForm } from '../hooks/useAccountForm';

const SignUpScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const signUp = useSignUpMutation();
  const { control, setFocus, submit } = useAccountForm({
    schema: signUpSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    mutation: signUp,
  });

  const signInPrompt = (
    <AuthPrompt
      question={t('accounts.signUp.signInPrompt')}
      label={t('accounts.signIn.action')}
      onPress={() => navigation.popTo('SignIn')}
    />
  );

  return (
    <AuthScreen
      icon="person-add"
      title={t('accounts.signUp.title')}
      message={t('accounts.signUp.message')}
      footer={signInPrompt}
    >
      <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
      <PasswordField isNew control={control} onSubmitEditing={submit} />
      <AuthSubmitButton label={t('accounts.signUp.action')} mutation={signUp} onPress={submit} />
      <AppleSignIn />
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('accounts.signUp.privacy')}
      </AppText>
    </AuthScreen>
  );
};

export default SignUpScreen;
