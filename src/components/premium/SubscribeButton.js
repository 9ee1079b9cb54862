import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPrice } from '../../domain/subscription';
import { usePurchaseMutation } from '../../hooks/billingQueries';
import { useIsOnline } from '../../hooks/syncQueries';
import { useIsPremium, useSubscriptionQuery } from '../../hooks/userQueries';
import { useServices } from '../../hooks/useServices';
import { playSuccessHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Notice from '../common/Notice';

const useIsCurrentPlan = (plan) => {
  const { data: subscription } = useSubscriptionQuery();
  const isPremium = useIsPremium();

  return isPremium && subscription.status === 'active' && subscription.plan === plan?.id;
};

/** Buys `plan`, which is undefined until the plans load, then returns to the previous screen. */
const SubscribeButton = ({ plan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const purchaseMutation = usePurchaseMutation();
  const isCurrentPlan = useIsCurrentPlan(plan);

  if (!billing.canPurchase) {
    return (
      <Notice
        icon="information-circle"
        title={t('premium.paywall.noPurchaseTitle')}
        message={t('premium.paywall.noPurchaseMessage')}
      />
    );
  }

  const handlePurchased = () => {
    playSuccessHaptic();
    showToast({ message: t('premium.paywall.purchased') });
    navigation.goBack();
  };

  const label = plan
    ? t(`premium.plans.${plan.id}.subscribe`, { price: formatPrice(plan) })
    : t('premium.paywall.subscribe');

  return (
    <View style={styles.purchase}>
      <Button
        label={isCurrentPlan ? t('premium.paywall.currentPlan') : label}
        isBusy={purchaseMutation.isPending}
        isDisabled={!plan || !isOnline || isCurrentPlan}
        onPress={() => purchaseMutation.mutate(plan.id, { onSuccess: handlePurchased })}
        style={styles.button}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('premium.paywall.renewal')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  purchase: { gap: 10 },
  button: { paddingHorizontal: 8 },
});

export default SubscribeButton;
