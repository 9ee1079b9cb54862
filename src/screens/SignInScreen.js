import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppleSignIn from '../components/accounts/AppleSignIn';
import AuthPrompt from '../components/accounts/AuthPrompt';
import AuthSubmitButton from '../components/accounts/AuthSubmitButton';
import BrandHero from '../components/accounts/BrandHero';
import EmailField from '../components/accounts/EmailField';
import PasswordField from '../components/accounts/PasswordField';
import Card from '../components/common/Card';
import FormScrollView from '../components/common/FormScrollView';
import Notice from '../components/common/Notice';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import TextAction from '../components/common/TextAction';
import { signInSchema } from '../domain/accountForms';
import { useSignInMutation } from '../hooks/authMutations';
import { useAccountForm } from '../hooks/useAccountForm';
import { useSessionStore } from '../store/sessionStore';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const signIn = useSignInMutation();
  const { control, getValues, setFocus, submit } = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    mutation: signIn,
  });

  const openWithEmail = (routeName) =>
    navigation.navigate(routeName, { email: getValues('email') });

  return (
    <Screen>
      <FormScrollView contentStyle={styles.content}>
        <BrandHero />
        <OfflineBanner message={t('accounts.offline')} />
        {hasExpired && (
          <Notice
            icon="time"
            title={t('accounts.signIn.expiredTitle')}
            message={t('accounts.signIn.expiredMessage')}
          />
        )}

        <Card style={styles.form}>
          <EmailField control={control} onSubmitEditing={() => setFocus('password')} />
          <PasswordField control={control} onSubmitEditing={submit} />
          <TextAction
            label={t('accounts.signIn.forgotPassword')}
            onPress={() => openWithEmail('ForgotPassword')}
            style={styles.forgotPassword}
          />
          <AuthSubmitButton
            label={t('accounts.signIn.action')}
            mutation={signIn}
            onPress={submit}
          />
          <AppleSignIn />
        </Card>

        <AuthPrompt
          question={t('accounts.signIn.signUpPrompt')}
          label={t('accounts.signIn.signUp')}
          onPress={() => openWithEmail('SignUp')}
        />
      </FormScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  form: { gap: 14, paddingTop: 20 },
  forgotPassword: { alignSelf: 'flex-end' },
});

export default SignInScreen;
