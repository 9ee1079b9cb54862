import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PlanOption from './PlanOption';
import { RADII, SPACING } from '../../constants/theme';
import { getSavingPercent } from '../../domain/subscription';
import { useIsOnline } from '../../hooks/syncQueries';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';

/** Offers the plans of `query`. Offline and without them it renders nothing. */
const PlanPicker = ({ query: { data: plans, isError, refetch }, selectedId, onSelect }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!plans && !isOnline) return null;
  if (!plans && isError) return <ErrorState isCompact onRetry={refetch} />;
  if (!plans) return <Skeleton height={100} radius={RADII.toast} style={styles.skeleton} />;

  return (
    <View role="radiogroup" aria-label={t('premium.plans.label')} style={styles.plans}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  skeleton: { marginTop: 6 },
  // With large text the options wrap to one column.
  plans: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.cardGap,
    rowGap: 20,
    marginTop: 6,
  },
});

export default PlanPicker;
