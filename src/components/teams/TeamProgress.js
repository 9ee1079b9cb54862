import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StatusDot from './StatusDot';
import { STATUS_TONES } from './statusStyles';
import { RADII } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';

const SEGMENT_STATUSES = ['done', 'in_progress', 'todo'];

/** A bar and a legend of a team's tasks by status. `counts` is undefined while it loads. */
const TeamProgress = ({ counts }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const statuses = SEGMENT_STATUSES.filter((status) => counts?.[status] > 0);
  const isEmpty = statuses.length === 0;

  const getSegmentStyle = (status) => ({
    flexGrow: counts[status],
    backgroundColor: status === 'todo' ? palette.handle : palette[STATUS_TONES[status]].fill,
  });

  return (
    <View style={styles.progress}>
      <View style={[styles.bar, isEmpty && { backgroundColor: palette.track }]}>
        {statuses.map((status) => (
          <View key={status} style={[styles.segment, getSegmentStyle(status)]} />
        ))}
      </View>
      <View style={styles.legend}>
        {counts && isEmpty && (
          <AppText variant="caption" color="textSecondary">
            {t('teams.list.noTasks')}
          </AppText>
        )}
        {statuses.map((status) => (
          <View key={status} style={styles.entry}>
            <StatusDot status={status} />
            <AppText variant="caption" color="textSecondary">
              <AppText variant="caption">{counts[status]}</AppText>{' '}
              {t(`teams.list.legend.${status}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: 8 },
  bar: { flexDirection: 'row', gap: 3, height: 8, borderRadius: RADII.round },
  segment: { minWidth: 8, borderRadius: RADII.round },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, minHeight: 16 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});

export default TeamProgress;
