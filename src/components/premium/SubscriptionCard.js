import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import FocusGradient from '../common/FocusGradient';
import IconBox from '../common/IconBox';

const STATE_BADGES = {
  free: { icon: 'checkmark-circle', tone: 'neutral' },
  active: { icon: 'checkmark-circle', tone: 'focus' },
  past_due: { icon: 'alert-circle', tone: 'danger' },
  canceled: { icon: 'time', tone: 'warning' },
  expired: { icon: 'time', tone: 'warning' },
};

/** `state` is from `getSubscriptionState`; `endDateText` is the day on which Premium renews or ends. */
const SubscriptionCard = ({ state, planId, endDateText, isPremium }) => {
  const { t } = useTranslation();
  const { canPurchase } = useServices().billing;
  const message = t(`premium.subscription.states.${state}.message`, {
    // A plan that the server's operator set does not renew.
    context: canPurchase ? undefined : 'noStore',
    plan: isPremium ? t(`premium.plans.${planId}.name`) : undefined,
    date: endDateText,
  });

  return (
    <Card accessible style={[styles.card, isPremium && styles.premiumCard]}>
      {isPremium && <FocusGradient style={styles.gradient} />}
      <View style={styles.header}>
        <IconBox
          icon={isPremium ? 'sparkles' : 'leaf'}
          tone={isPremium ? 'focus' : 'primary'}
          size={48}
        />
        <Badge label={t(`premium.subscription.states.${state}.badge`)} {...STATE_BADGES[state]} />
      </View>
      <AppText variant="title2" color={isPremium ? 'white' : 'text'}>
        {t(isPremium ? 'premium.title' : 'premium.subscription.freePlan')}
      </AppText>
      <AppText color={isPremium ? 'focusAccent' : 'textSecondary'}>{message}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 4, padding: 20 },
  premiumCard: { borderWidth: 0 },
  gradient: { borderRadius: RADII.card },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: 10,
  },
});

export default SubscriptionCard;
