import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CancelSubscriptionButton from './CancelSubscriptionButton';
import FeatureList from './FeatureList';
import SubscriptionCard from './SubscriptionCard';
import { SPACING } from '../../constants/theme';
import { toLocalDate } from '../../domain/dates';
import { getSubscriptionState } from '../../domain/subscription';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsPremium } from '../../hooks/userQueries';
import { useTimezone } from '../../hooks/useUser';
import Button from '../common/Button';
import FormGroup from '../common/FormGroup';

/** `subscription` is null for an account that has never subscribed. */
const SubscriptionDetails = ({ subscription }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const timezone = useTimezone();
  const isPremium = useIsPremium();

  const state = getSubscriptionState(subscription, isPremium);
  const endDate = isPremium ? toLocalDate(subscription.premiumUntil, timezone) : null;
  const endDateText = endDate && formatDate(endDate, 'long');

  return (
    <>
      <SubscriptionCard
        state={state}
        planId={subscription?.plan}
        endDateText={endDateText}
        isPremium={isPremium}
      />
      <FormGroup title={t(`premium.subscription.${isPremium ? 'included' : 'offered'}`)}>
        <FeatureList style={styles.features} />
      </FormGroup>
      <View style={styles.actions}>
        <Button
          label={t(`premium.subscription.states.${state}.action`)}
          variant={state === 'active' ? 'tinted' : 'solid'}
          onPress={() => navigation.navigate('Paywall')}
        />
        <CancelSubscriptionButton state={state} endDateText={endDateText} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  features: { padding: SPACING.card },
  actions: { gap: 4, marginTop: 6 },
});

export default SubscriptionDetails;
