import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, countDaysBetween, DAYS_PER_WEEK } from '../../domain/dates';
import AppText from '../common/AppText';
import PagingButtons from '../habits/PagingButtons';

const WeekSwitcher = ({ weekStart, currentWeekStart, isInProgress, onChange }) => {
  const { t } = useTranslation();
  const weekCount = countDaysBetween(weekStart, currentWeekStart) / DAYS_PER_WEEK;

  return (
    <PagingButtons
      size={36}
      previousLabel={t('review.previousWeek')}
      nextLabel={t('review.nextWeek')}
      hasNext={weekCount > 0}
      onStep={(step) => onChange(addDays(weekStart, step * DAYS_PER_WEEK))}
    >
      <View accessible aria-live="polite" style={styles.titles}>
        <AppText variant="headline" align="center">
          {t('review.weeksAgo', { count: weekCount })}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t(isInProgress ? 'review.comparedWithSameDays' : 'review.comparedWithWeekBefore')}
        </AppText>
      </View>
    </PagingButtons>
  );
};

const styles = StyleSheet.create({
  titles: { flex: 1 },
});

export default WeekSwitcher;
