import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import PlanPanel from './PlanPanel';
import { SPACING } from '../../constants/theme';
import { toDaySegment, toProposalItem } from '../../domain/calendarItems';
import { getOpeningMinute } from '../../domain/planningHours';
import { useSavePlanMutation } from '../../hooks/calendarMutations';
import { useNow } from '../../hooks/useClock';
import { useDayPlan } from '../../hooks/useDayPlan';
import { useTimezone, useUser } from '../../hooks/useUser';
import Timeline from '../calendar/Timeline';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';

/** The day's timeline with the proposed blocks. Nothing is written before Confirm. */
const PlanPreview = ({ schedule, onClose }) => {
  const { date } = schedule;
  const user = useUser();
  const now = useNow();
  const timezone = useTimezone();
  const saveMutation = useSavePlanMutation();
  const { plan, candidatesQuery, endMinute, setEndMinute, dropTask, restoreTasks } =
    useDayPlan(schedule);

  const proposedSegments = useMemo(
    () => plan?.proposals.map((proposal) => toDaySegment(toProposalItem(proposal), date, timezone)),
    [plan, date, timezone],
  );

  if (!plan && candidatesQuery.isError)
    return <ErrorState isCompact onRetry={candidatesQuery.refetch} style={styles.placeholder} />;
  if (!plan) return <Skeleton count={4} style={styles.placeholder} />;

  return (
    <>
      <Timeline
        date={date}
        segments={[...schedule.segments, ...proposedSegments]}
        initialMinute={
          proposedSegments[0]?.startMinute ?? getOpeningMinute({ schedule, user, now, timezone })
        }
        onDismissProposal={dropTask}
      />
      <PlanPanel
        plan={plan}
        endMinute={endMinute}
        isSaving={saveMutation.isPending}
        onChangeEndMinute={setEndMinute}
        onRestore={restoreTasks}
        onConfirm={() => saveMutation.mutate(plan.proposals, { onSuccess: onClose })}
        onDiscard={onClose}
      />
    </>
  );
};

const styles = StyleSheet.create({
  placeholder: { margin: SPACING.screen },
});

export default PlanPreview;
