import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import NameField from '../components/accounts/NameField';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import DiscardPrompt from '../components/common/DiscardPrompt';
import FormGroup from '../components/common/FormGroup';
import FormRow from '../components/common/FormRow';
import FormScrollView from '../components/common/FormScrollView';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import StackHeader from '../components/common/StackHeader';
import AvatarEditor from '../components/settings/AvatarEditor';
import { profileSchema } from '../domain/accountForms';
import { useAccountForm } from '../hooks/useAccountForm';
import { useLeaveEditor } from '../hooks/useLeaveEditor';
import { useUpdateUserMutation } from '../hooks/userQueries';
import { useUser } from '../hooks/useUser';

const ProfileScreen = () => {
  const { t } = useTranslation();
  const { displayName, email } = useUser();
  const updateUser = useUpdateUserMutation();
  const leaveEditor = useLeaveEditor();
  const { control, formState, submit } = useAccountForm({
    schema: profileSchema,
    defaultValues: { displayName },
    mutation: updateUser,
    onValid: (values) => updateUser.mutate(values, { onSuccess: () => leaveEditor() }),
  });

  // An untouched name is not written: another phone may have changed it meanwhile.
  const handleSave = () => (formState.isDirty ? submit() : leaveEditor());

  return (
    <Screen>
      <StackHeader title={t('settings.profile.title')}>
        <Button isCompact label={t('common.save')} onPress={handleSave} />
      </StackHeader>

      <FormScrollView>
        <OfflineBanner message={t('settings.profile.offline')} />
        <Card style={styles.card}>
          <AvatarEditor />
          <NameField control={control} onSubmitEditing={handleSave} />
        </Card>
        <FormGroup>
          <FormRow
            icon="mail"
            tone="neutral"
            label={t('accounts.fields.email')}
            description={email}
          />
        </FormGroup>
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('settings.profile.visibility')}
        </AppText>
      </FormScrollView>

      <DiscardPrompt isDirty={formState.isDirty} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16, paddingTop: 24 },
});

export default ProfileScreen;
