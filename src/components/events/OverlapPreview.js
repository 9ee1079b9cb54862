import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import OverlapChart from './OverlapChart';
import { toDaySegment } from '../../domain/calendarItems';
import { fromFormTimes, getFormDuration } from '../../domain/eventForm';
import { buildOverlapPreview, listOverlaps } from '../../domain/eventOverlaps';
import { useDayScheduleQuery } from '../../hooks/calendarQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimezone } from '../../hooks/useUser';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const OverlapSummary = ({ overlaps }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [longest, ...others] = overlaps;
  const color = longest ? 'warning' : 'textSecondary';
  const text = longest
    ? t('events.overlap.summary', {
        title: longest.item.title,
        duration: formatDuration(longest.overlapMin),
        count: others.length,
      })
    : t('events.overlap.none');

  return (
    <View aria-live="polite" style={styles.summary}>
      <Icon name={longest ? 'layers' : 'checkmark-circle'} size={16} color={color} />
      <AppText variant="caption" color={color} numberOfLines={3} style={styles.summaryText}>
        {text}
      </AppText>
    </View>
  );
};

/** Shows the edited times among the other items of their first day, except `occurrenceKey`. */
const OverlapPreview = ({ control, occurrenceKey }) => {
  const timezone = useTimezone();
  const times = useWatch({ control, name: 'times' });
  const { data: schedule } = useDayScheduleQuery(times.startDate);
  if (!schedule || times.allDay || getFormDuration(times) < 0) return null;

  const draft = toDaySegment(fromFormTimes(times, timezone), times.startDate, timezone);
  const otherSegments = schedule.segments.filter(({ key }) => key !== occurrenceKey);

  return (
    <Card style={styles.card}>
      <OverlapChart preview={buildOverlapPreview(draft, otherSegments)} />
      <OverlapSummary overlaps={listOverlaps(draft, otherSegments)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  summary: { flexDirection: 'row', gap: 6 },
  summaryText: { flex: 1 },
});

export default memo(OverlapPreview);
