import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../domain/dates';
import { getSubscriptionState } from '../../domain/subscription';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsPremium, useSubscriptionQuery } from '../../hooks/userQueries';
import { useTimezone } from '../../hooks/useUser';
import FormRow from '../common/FormRow';

const SubscriptionRow = ({ onPress }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const timezone = useTimezone();
  const isPremium = useIsPremium();
  const { data: subscription } = useSubscriptionQuery();
  const state = getSubscriptionState(subscription ?? null, isPremium);

  const describeSubscription = () => {
    if (state === 'free') return t('settings.subscription.free');
    if (state === 'past_due') return t('settings.subscription.pastDue');
    if (state === 'expired') return t('settings.subscription.expired');
    if (state === 'active') return t(`settings.subscription.${subscription.plan}`);

    const lastDate = toLocalDate(subscription.premiumUntil, timezone);
    return t('settings.subscription.canceled', { date: formatDate(lastDate, 'dayMonth') });
  };

  return (
    <FormRow
      icon="sparkles"
      tone={state === 'past_due' ? 'danger' : 'ai'}
      label={t('settings.subscription.label')}
      value={subscription === undefined ? undefined : describeSubscription()}
      onPress={onPress}
    />
  );
};

export default SubscriptionRow;
