import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import StepScreen from './StepScreen';
import { profileSchema } from '../../domain/accountForms';
import { useAccountForm } from '../../hooks/useAccountForm';
import { useOnboardingStep } from '../../hooks/useOnboardingStep';
import { useUser } from '../../hooks/useUser';
import NameField from '../accounts/NameField';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';

const NameStep = () => {
  const { t } = useTranslation();
  const user = useUser();
  const { updateUser, completeStep } = useOnboardingStep();
  const { control, submit } = useAccountForm({
    schema: profileSchema,
    defaultValues: { displayName: user.displayName },
    mutation: updateUser,
    onValid: completeStep,
  });
  const displayName = useWatch({ control, name: 'displayName' });

  return (
    <StepScreen
      title={t('onboarding.name.title')}
      message={t('onboarding.name.message')}
      buttons={<Button label={t('common.continue')} onPress={submit} />}
    >
      <Card style={styles.card}>
        <Avatar name={displayName} size={96} style={styles.avatar} />
        <NameField control={control} returnKeyType="next" onSubmitEditing={submit} />
      </Card>
    </StepScreen>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12, paddingTop: 24 },
  avatar: { alignSelf: 'center' },
});

export default NameStep;
