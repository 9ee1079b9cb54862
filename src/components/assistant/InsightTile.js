import LockedInsightTile from './LockedInsightTile';
import PremiumInsightTile from './PremiumInsightTile';
import { RADII } from '../../constants/theme';
import { useIsPremium, useSubscriptionQuery } from '../../hooks/userQueries';
import Skeleton from '../common/Skeleton';

const InsightTile = () => {
  const { isPending } = useSubscriptionQuery();
  const isPremium = useIsPremium();

  if (isPending) return <Skeleton height={62} radius={RADII.card} />;
  return isPremium ? <PremiumInsightTile /> : <LockedInsightTile />;
};

export default InsightTile;
