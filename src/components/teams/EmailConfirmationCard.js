import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { emailConfirmationSchema } from '../../domain/teamForms';
import { getAuthErrorMessage } from '../../hooks/authMutations';
import { useConfirmEmailMutation, useResendConfirmationMutation } from '../../hooks/teamMutations';
import { useUser } from '../../hooks/useUser';
import { playErrorHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import FormTextField from '../common/FormTextField';
import IconBox from '../common/IconBox';

/** Asks for the mailed code. Renders nothing unless the server waits for a confirmation. */
const EmailConfirmationCard = () => {
  const { t } = useTranslation();
  const { email, needsEmailConfirmation } = useUser();
  const confirmMutation = useConfirmEmailMutation();
  const resendMutation = useResendConfirmationMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailConfirmationSchema),
    defaultValues: { confirmationCode: '' },
  });
  if (!needsEmailConfirmation) return null;

  const confirmEmail = (values) =>
    confirmMutation.mutate(values, {
      onSuccess: () => showToast({ message: t('teams.confirmEmail.confirmed') }),
      onError: (error) => setError('confirmationCode', { message: getAuthErrorMessage(error) }),
    });
  const handleConfirm = handleSubmit(confirmEmail, playErrorHaptic);

  const handleResend = () =>
    resendMutation.mutate(undefined, {
      onSuccess: () => showToast({ message: t('teams.confirmEmail.resent') }),
      onError: (error) => showToast({ message: getAuthErrorMessage(error), tone: 'danger' }),
    });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBox icon="mail-unread" tone="warning" size={44} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title3">
            {t('teams.confirmEmail.title')}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('teams.confirmEmail.message', { email })}
          </AppText>
        </View>
      </View>
      <FormTextField
        control={control}
        name="confirmationCode"
        label={t('teams.confirmEmail.code')}
        placeholder={t('teams.confirmEmail.placeholder')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={handleConfirm}
      />
      <View>
        <Button
          isCompact
          label={t('teams.confirmEmail.confirm')}
          isBusy={confirmMutation.isPending}
          onPress={handleConfirm}
        />
        <Button
          isCompact
          variant="plain"
          label={t('teams.confirmEmail.resend')}
          isBusy={resendMutation.isPending}
          onPress={handleResend}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: 4 },
  header: { flexDirection: 'row', gap: 12 },
  titles: { flex: 1, gap: 2 },
});

export default EmailConfirmationCard;
