import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import CheckInButton from './CheckInButton';
import DayMark from './DayMark';
import { describeHabitDays } from './habitPresentation';
import { SIZES } from '../../constants/theme';
import { useHabitSummary } from '../../hooks/habitQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useScheduleDescription } from '../../hooks/useScheduleDescription';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import PendingIcon from '../common/PendingIcon';
import PressableScale from '../common/PressableScale';

const RecentDay = ({ day, isToday }) => {
  const { formatWeekday } = useFormatters();

  return (
    <View style={styles.day}>
      <DayMark status={day.status} />
      <AppText
        variant="micro"
        color={isToday ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
      >
        {formatWeekday(day.weekday, 'narrow')}
      </AppText>
    </View>
  );
};

const StreakCount = ({ count, caption, icon, color }) => (
  <View style={styles.streak}>
    <View style={styles.streakValue}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="title3" color={color}>
        {count}
      </AppText>
    </View>
    <AppText variant="micro" color="textSecondary">
      {caption}
    </AppText>
  </View>
);

/** The card is not one button, because iOS hides a nested control from screen readers. */
const HabitCard = ({ entry, isPending }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday } = useFormatters();
  const { habit, todayStatus } = entry;
  const schedule = useScheduleDescription(habit.daysOfWeek);
  const { currentStreak, bestStreak, recentDays } = useHabitSummary(entry);

  const titleLabel = [habit.title, schedule, isPending && t('goals.pending')]
    .filter(Boolean)
    .join(', ');
  const days = describeHabitDays(recentDays, { t, formatWeekday });
  const handleOpen = () => navigation.navigate('HabitDetail', { habitId: habit.id });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PressableScale label={titleLabel} onPress={handleOpen} style={styles.titles}>
          <AppText variant="headline" numberOfLines={2}>
            {habit.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {schedule}
          </AppText>
        </PressableScale>
        {isPending && <PendingIcon />}
        <CheckInButton habit={habit} todayStatus={todayStatus} />
      </View>

      <PressableScale
        label={t('habits.summaryLabel', { currentStreak, bestStreak, days })}
        onPress={handleOpen}
        style={styles.history}
      >
        <View style={styles.days}>
          {recentDays.map((day, index) => (
            <RecentDay key={day.date} day={day} isToday={index === recentDays.length - 1} />
          ))}
        </View>
        <View style={styles.streaks}>
          <StreakCount
            count={currentStreak}
            caption={t('habits.streak')}
            icon={currentStreak > 0 ? 'flame' : 'flame-outline'}
            color={currentStreak > 0 ? 'streak' : 'textSecondary'}
          />
          <StreakCount count={bestStreak} caption={t('habits.best')} />
        </View>
      </PressableScale>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: 11, paddingBottom: 11 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  history: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 8,
    paddingTop: 8,
  },
  days: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    minWidth: 160,
    maxWidth: 204,
  },
  day: { alignItems: 'center', gap: 4 },
  streaks: { flexDirection: 'row', gap: 10, marginLeft: 'auto' },
  streak: { alignItems: 'center', gap: 4 },
  streakValue: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});

export default memo(HabitCard);
