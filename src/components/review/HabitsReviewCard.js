import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChangeLabel from './ChangeLabel';
import { describeChange } from './reviewPresentation';
import WeekdayLabels from './WeekdayLabels';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import DayMark from '../habits/DayMark';
import { describeHabitDays } from '../habits/habitPresentation';

const HabitWeekRow = ({ title, days }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatWeekday } = useFormatters();

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${describeHabitDays(days, { t, formatWeekday })}`}
      style={isLargeText ? styles.stackedRow : styles.row}
    >
      <AppText variant="label" numberOfLines={1} style={!isLargeText && styles.title}>
        {title}
      </AppText>
      <View style={[!isLargeText && styles.grid, styles.marks]}>
        {days.map((day) => (
          <DayMark key={day.date} status={day.status} />
        ))}
      </View>
    </View>
  );
};

const Completion = ({ habits, style }) => {
  const { t } = useTranslation();
  const { doneCount, expectedCount, percent, previousPercent } = habits;
  const formatPoints = (count) => t('review.habits.points', { count });
  const change =
    previousPercent !== null && describeChange(t, percent - previousPercent, formatPoints);
  const values = { doneCount, expectedCount, percent, change: change ? change.sentence : '' };

  return (
    <View
      accessible
      role="img"
      aria-label={t('review.habits.summary', values).trim()}
      style={[styles.completion, style]}
    >
      <AppText variant="label" color="streak">
        {t('review.habits.completion', values)}
      </AppText>
      {change && <ChangeLabel change={change} tone="streak" />}
    </View>
  );
};

const HabitsReviewCard = ({ review: { days, habits } }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card tone="streak" style={styles.card}>
      <View style={[styles.header, isLargeText && styles.wrapping]}>
        <Icon name="flame" size={15} color="streak" />
        <AppText role="heading" variant="label">
          {t('habits.title')}
        </AppText>
        {habits.percent !== null && (
          <Completion habits={habits} style={isLargeText && styles.stackedCompletion} />
        )}
      </View>

      {habits.rows.map((row) => (
        <HabitWeekRow key={row.id} title={row.title} days={row.days} />
      ))}

      {habits.rows.length === 0 ? (
        <AppText variant="footnote" color="textSecondary">
          {t('review.habits.empty')}
        </AppText>
      ) : (
        <View aria-hidden style={!isLargeText && [styles.grid, styles.weekdays]}>
          <WeekdayLabels days={days} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, padding: SPACING.tile - 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  completion: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  wrapping: { flexWrap: 'wrap' },
  stackedCompletion: { minWidth: '100%', justifyContent: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  stackedRow: { gap: 4 },
  title: { flex: 1 },
  grid: { width: '64%' },
  marks: { flexDirection: 'row', justifyContent: 'space-around' },
  weekdays: { alignSelf: 'flex-end', marginTop: -8 },
});

export default HabitsReviewCard;
