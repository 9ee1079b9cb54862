import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HabitHistoryCard from './HabitHistoryCard';
import HabitScheduleCard from './HabitScheduleCard';
import StreakCard from './StreakCard';
import TodayCheckBar from './TodayCheckBar';
import { SPACING } from '../../constants/theme';
import { getHabitStatistics, summarizeHabit } from '../../domain/habitDays';
import { useToday } from '../../hooks/useClock';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import Card from '../common/Card';
import ScreenScrollView from '../common/ScreenScrollView';
import StatisticCell from '../goals/StatisticCell';

/** The content of a habit's detail screen. */
const HabitOverview = ({ habit, checkLog, onEdit }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const { currentStreak, bestStreak, todayStatus } = summarizeHabit(habit, checkLog, today);
  const { completionPercent: percent, checkInCount } = getHabitStatistics(habit, checkLog, today);

  const statistics = [
    { value: bestStreak, caption: t('habits.detail.bestStreak') },
    {
      value: percent === null ? '–' : t('goals.percent', { percent }),
      caption: t('habits.detail.completionRate'),
    },
    { value: checkInCount, caption: t('habits.detail.checkIns', { count: checkInCount }) },
  ];

  return (
    <>
      <ScreenScrollView>
        <StreakCard currentStreak={currentStreak} bestStreak={bestStreak} />
        <View style={[styles.statistics, !isLargeText && styles.row]}>
          {statistics.map((statistic) => (
            <Card key={statistic.caption} style={[styles.statistic, !isLargeText && styles.column]}>
              <StatisticCell variant="title2" {...statistic} />
            </Card>
          ))}
        </View>
        <HabitHistoryCard habit={habit} checkLog={checkLog} />
        <HabitScheduleCard habit={habit} onPress={onEdit} />
      </ScreenScrollView>

      <View style={styles.footer}>
        <TodayCheckBar habitId={habit.id} todayStatus={todayStatus} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  statistics: { gap: SPACING.cardGap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  statistic: { flexDirection: 'row', paddingHorizontal: 0 },
  footer: { paddingHorizontal: SPACING.screen, paddingVertical: 8 },
});

export default HabitOverview;
