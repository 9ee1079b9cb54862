import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HabitDaySheet from './HabitDaySheet';
import HeatMap from './HeatMap';
import HeatMapCell from './HeatMapCell';
import { getHabitStartDate } from '../../domain/habitDays';
import { buildHeatMap, getHeatMapFirstDate, HEAT_MAP_WEEK_COUNT } from '../../domain/habitHeatMap';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import PagingButtons from '../common/PagingButtons';

const LEGEND_ITEMS = [
  { key: 'missed', status: 'missed' },
  { key: 'skipped', status: 'skipped' },
  { key: 'short', status: 'done', heatLevel: 1 },
  { key: 'medium', status: 'done', heatLevel: 2 },
  { key: 'long', status: 'done', heatLevel: 3 },
];

const Legend = () => {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({ key, ...cellProps }) => (
        <View key={key} style={styles.legendItem}>
          <HeatMapCell style={styles.legendCell} {...cellProps} />
          <AppText variant="micro" color="textSecondary">
            {t(`habits.legend.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

/** The heat map, paged back to the habit's start, and the sheet that corrects one of its days. */
const HabitHistoryCard = ({ habit, checkLog }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { firstWeekday, formatDate } = useFormatters();
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedDate, setSelectedDate] = useState(null);

  const firstDate = getHeatMapFirstDate({ today, firstWeekday, pageIndex });
  const weeks = useMemo(
    () => buildHeatMap(habit, checkLog, { firstDate, today }),
    [habit, checkLog, firstDate, today],
  );
  const hasEarlierPage = getHabitStartDate(habit, checkLog) < firstDate;
  const period =
    pageIndex === 0
      ? t('habits.detail.lastWeeks', { count: HEAT_MAP_WEEK_COUNT })
      : t('habits.detail.weeksFrom', { date: formatDate(firstDate, 'dayMonth') });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title3">
            {t('habits.detail.history')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {period}
          </AppText>
        </View>
        {(hasEarlierPage || pageIndex > 0) && (
          <PagingButtons
            size={32}
            previousLabel={t('habits.detail.earlierWeeks')}
            nextLabel={t('habits.detail.laterWeeks')}
            hasPrevious={hasEarlierPage}
            hasNext={pageIndex > 0}
            onStep={(step) => setPageIndex(pageIndex - step)}
          />
        )}
      </View>

      <HeatMap weeks={weeks} today={today} onSelect={setSelectedDate} />
      <Legend />

      <HabitDaySheet
        habit={habit}
        checkLog={checkLog}
        date={selectedDate}
        onChangeDate={setSelectedDate}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 9, rowGap: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  legendCell: { width: 11 },
});

export default HabitHistoryCard;
