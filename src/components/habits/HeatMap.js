import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import HeatMapCell from './HeatMapCell';
import { getMonthStart } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';

const MONTH_ROW_HEIGHT = 18;

/** A month name is wider than a column, so the first column is named only if it has room. */
const MIN_FIRST_MONTH_WEEK_COUNT = 3;

const startsMonth = (weeks, weekIndex) => {
  const getMonth = (index) => getMonthStart(weeks[index][0].date);

  if (weekIndex === 0) return getMonth(0) === getMonth(MIN_FIRST_MONTH_WEEK_COUNT - 1);
  return getMonth(weekIndex) !== getMonth(weekIndex - 1);
};

const DayButton = ({ day, today, onSelect }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(day.date, 'long')}, ${t(`habits.statuses.${day.status}`)}`}
      onPress={() => onSelect(day.date)}
      style={({ pressed }) => [styles.day, pressed && styles.pressed]}
    >
      <HeatMapCell status={day.status} heatLevel={day.heatLevel} isToday={day.date === today} />
    </Pressable>
  );
};

/** One column per week of `weeks`. A tap on a day up to `today` calls `onSelect(date)`. */
const HeatMap = ({ weeks, today, onSelect }) => {
  const { formatDate, formatWeekday } = useFormatters();
  const labelProps = { variant: 'micro', color: 'textSecondary', maxFontSizeMultiplier: 1.2 };

  return (
    <View style={styles.map}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0].map(({ weekday }) => (
          <AppText key={weekday} {...labelProps}>
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>

      {weeks.map((days, weekIndex) => (
        <View key={days[0].date} style={styles.week}>
          {startsMonth(weeks, weekIndex) && (
            <AppText aria-hidden style={styles.month} {...labelProps}>
              {formatDate(days[0].date, 'shortMonth')}
            </AppText>
          )}
          {days
            .filter(({ date }) => date <= today)
            .map((day) => (
              <DayButton key={day.date} day={day} today={today} onSelect={onSelect} />
            ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flexDirection: 'row', marginRight: -2 },
  weekdays: { justifyContent: 'space-around', width: 18, paddingTop: MONTH_ROW_HEIGHT },
  week: { flex: 1, paddingTop: MONTH_ROW_HEIGHT },
  month: { position: 'absolute', top: 0, left: 2, width: 36 },
  day: { padding: 2 },
  pressed: { opacity: 0.5 },
});

export default memo(HeatMap);
