import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DatePicker from '../components/common/DatePicker';
import ErrorState from '../components/common/ErrorState';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import ScreenScrollView from '../components/common/ScreenScrollView';
import Skeleton from '../components/common/Skeleton';
import StackHeader from '../components/common/StackHeader';
import FocusReviewCard from '../components/review/FocusReviewCard';
import HabitsReviewCard from '../components/review/HabitsReviewCard';
import HighlightCard from '../components/review/HighlightCard';
import { formatWeekRange } from '../components/review/reviewPresentation';
import TasksReviewCard from '../components/review/TasksReviewCard';
import WaterReviewCard from '../components/review/WaterReviewCard';
import WeekSwitcher from '../components/review/WeekSwitcher';
import { RADII, SPACING } from '../constants/theme';
import { getWeekStart } from '../domain/dates';
import { useWeeklyReviewQuery } from '../hooks/reviewQueries';
import { useToday } from '../hooks/useClock';
import { useFormatters } from '../hooks/useFormatters';
import { useIsLargeText } from '../hooks/useIsLargeText';

const WeeklyReviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { firstWeekday, formatDate } = useFormatters();
  const [selectedDate, setSelectedDate] = useState(route.params?.weekStart ?? today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const weekStart = getWeekStart(selectedDate < today ? selectedDate : today, firstWeekday);
  const { data: review, isError, refetch } = useWeeklyReviewQuery(weekStart);

  const handlePickDate = (date) => {
    setIsPickerOpen(false);
    setSelectedDate(date);
  };

  return (
    <Screen>
      <StackHeader title={t('review.title')} subtitle={formatWeekRange(weekStart, formatDate)}>
        <IconButton
          icon="calendar-outline"
          label={t('review.pickWeek')}
          onPress={() => setIsPickerOpen(true)}
        />
      </StackHeader>

      <ScreenScrollView>
        <WeekSwitcher
          weekStart={weekStart}
          currentWeekStart={getWeekStart(today, firstWeekday)}
          isInProgress={review?.isInProgress}
          onChange={setSelectedDate}
        />
        {isError && <ErrorState isCompact={Boolean(review)} onRetry={refetch} />}
        {!review && !isError && <Skeleton count={3} height={190} radius={RADII.card} />}
        {review && (
          <>
            <TasksReviewCard review={review} />
            <View style={[styles.metrics, !isLargeText && styles.metricRow]}>
              <FocusReviewCard review={review} />
              <WaterReviewCard review={review} />
            </View>
            <HabitsReviewCard review={review} />
            <HighlightCard review={review} />
          </>
        )}
      </ScreenScrollView>

      {isPickerOpen && (
        <DatePicker
          value={weekStart}
          onConfirm={handlePickDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  metrics: { gap: SPACING.cardGap },
  metricRow: { flexDirection: 'row' },
});

export default WeeklyReviewScreen;
