import { useTranslation } from 'react-i18next';

import ErrorState from '../components/common/ErrorState';
import OfflineBanner from '../components/common/OfflineBanner';
import Screen from '../components/common/Screen';
import ScreenScrollView from '../components/common/ScreenScrollView';
import Skeleton from '../components/common/Skeleton';
import StackHeader from '../components/common/StackHeader';
import SubscriptionDetails from '../components/premium/SubscriptionDetails';
import { RADII } from '../constants/theme';
import { useSubscriptionQuery } from '../hooks/userQueries';

const SubscriptionScreen = () => {
  const { t } = useTranslation();
  const { data: subscription, isPending, isError, refetch } = useSubscriptionQuery();

  return (
    <Screen>
      <StackHeader title={t('premium.subscription.title')} />
      <ScreenScrollView>
        <OfflineBanner message={t('premium.subscription.offline')} />
        {isPending && <Skeleton count={2} height={180} radius={RADII.card} />}
        {isError && <ErrorState isCompact={subscription !== undefined} onRetry={refetch} />}
        {subscription !== undefined && <SubscriptionDetails subscription={subscription} />}
      </ScreenScrollView>
    </Screen>
  );
};

export default SubscriptionScreen;
