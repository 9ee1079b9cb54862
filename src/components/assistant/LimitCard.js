import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PREMIUM_MESSAGE_LIMIT } from '../../domain/chat';
import { useIsPremium } from '../../hooks/userQueries';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ProgressRing from '../common/ProgressRing';

/** States that the day's `limit` of messages is used up, and offers Premium to a free user. */
const LimitCard = ({ limit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  return (
    <Card style={styles.card}>
      <ProgressRing fraction={1} label={t('assistant.remaining', { count: 0 })} tone="ai" size={92}>
        <AppText variant={isPremium ? 'label' : 'title3'} maxFontSizeMultiplier={1}>
          {t('assistant.limit.used', { limit })}
        </AppText>
      </ProgressRing>
      <AppText role="heading" variant="title2" align="center" style={styles.title}>
        {t('assistant.limit.title', { limit })}
      </AppText>
      <AppText variant="footnote" color="textSecondary" align="center" style={styles.message}>
        {t(`assistant.limit.${isPremium ? 'premiumMessage' : 'freeMessage'}`, {
          premiumLimit: PREMIUM_MESSAGE_LIMIT,
        })}
      </AppText>
      {!isPremium && (
        <Button
          label={t('assistant.limit.action')}
          icon="sparkles"
          tone="ai"
          onPress={() => navigation.navigate('Paywall')}
          style={styles.button}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, paddingTop: 24 },
  title: { marginTop: 12 },
  message: { maxWidth: 280 },
  button: { alignSelf: 'stretch', marginTop: 14 },
});

export default LimitCard;
