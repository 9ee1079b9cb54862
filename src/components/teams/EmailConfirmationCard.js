import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useUser } from '../../hooks/useUser';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconBox from '../common/IconBox';
import EmailConfirmationForm from '../settings/EmailConfirmationForm';

/** Asks for the mailed code. Renders nothing unless the server waits for a confirmation. */
const EmailConfirmationCard = () => {
  const { t } = useTranslation();
  const { email, needsEmailConfirmation } = useUser();
  if (!needsEmailConfirmation) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBox icon="mail-unread" tone="ai" size={44} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title3">
            {t('accounts.confirmEmail.title')}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('teams.confirmEmailMessage', { email })}
          </AppText>
        </View>
      </View>
      <EmailConfirmationForm onConfirmed={Keyboard.dismiss} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', gap: 12 },
  titles: { flex: 1, gap: 2 },
});

export default EmailConfirmationCard;
