import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AllDayStrip from './AllDayStrip';
import DaySchedule from './DaySchedule';
import { SPACING } from '../../constants/theme';
import { BLOCK_LEFT, BLOCK_RIGHT } from '../../constants/timeline';
import { useDayScheduleQuery } from '../../hooks/calendarQueries';
import { useFrozenValue } from '../../hooks/useFrozenValue';
import ErrorState from '../common/ErrorState';
import Skeleton from '../common/Skeleton';
import PlanPreview from '../planning/PlanPreview';

/** The strips and the timeline of `date`. While `date` is null, only the hours stay mounted. */
const DayContent = ({ date, isPlanning, onClosePlan }) => {
  const { data, isPlaceholderData, isError, refetch } = useDayScheduleQuery(date);
  // The placeholder of a view that was hidden is a day that is no longer on screen.
  const schedule = useFrozenValue(date && data, date !== null && isPlaceholderData);

  return (
    <View style={styles.content}>
      {date && !schedule && !isError && <Skeleton count={4} style={styles.skeleton} />}
      {isError && <ErrorState isCompact onRetry={refetch} style={styles.error} />}
      {schedule && <AllDayStrip schedule={schedule} />}
      {!isPlanning && <DaySchedule schedule={schedule} onReload={refetch} />}
      {schedule && isPlanning && (
        <PlanPreview key={schedule.date} schedule={schedule} onClose={onClosePlan} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  error: { marginHorizontal: SPACING.screen, marginBottom: 8 },
  skeleton: { position: 'absolute', top: 10, left: BLOCK_LEFT, right: BLOCK_RIGHT },
});

export default memo(DayContent);
