import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SwipePager from './SwipePager';
import WeekRow from './WeekRow';
import { addMonths, getMonthStart, getWeekday } from '../../domain/dates';
import { listMonthWeeks } from '../../domain/monthGrid';
import { useMarkedDatesQuery, usePrefetchAdjacentMonths } from '../../hooks/calendarQueries';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { BAR_MAX_FONT_SCALE } from '../common/fontScaleLimits';
import IconButton from '../common/IconButton';
import TextAction from '../common/TextAction';

const WeekdayInitials = ({ dates }) => {
  const { formatWeekday } = useFormatters();

  return (
    <View aria-hidden style={styles.weekdays}>
      {dates.map(getWeekday).map((weekday) => (
        <AppText
          key={weekday}
          variant="micro"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          color="textSecondary"
          style={styles.weekday}
        >
          {formatWeekday(weekday, 'narrow')}
        </AppText>
      ))}
    </View>
  );
};

const MonthCard = ({ selectedDate, onSelect, onSelectToday }) => {
  const { t } = useTranslation();
  const { formatDate, firstWeekday } = useFormatters();
  const today = useToday();
  const [browsedMonthStart, setBrowsedMonthStart] = useState(null);

  const monthStart = browsedMonthStart ?? getMonthStart(selectedDate);
  const weeks = useMemo(() => listMonthWeeks(monthStart, firstWeekday), [monthStart, firstWeekday]);
  const { data: markedDates } = useMarkedDatesQuery(weeks.flat());
  usePrefetchAdjacentMonths(monthStart, firstWeekday);
  const showsToday = selectedDate === today && monthStart === getMonthStart(today);

  const handleStep = useCallback(
    (step) => setBrowsedMonthStart(addMonths(monthStart, step)),
    [monthStart],
  );

  const handleToday = () => {
    setBrowsedMonthStart(null);
    onSelectToday();
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-live="polite"
          variant="title3"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}
        >
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        {!showsToday && (
          <TextAction
            label={t('calendar.today')}
            aria-label={t('calendar.backToToday')}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            onPress={handleToday}
          />
        )}
        <IconButton
          icon="chevron-back"
          variant="plain"
          tone="neutral"
          label={t('calendar.previousMonth')}
          onPress={() => handleStep(-1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          tone="neutral"
          label={t('calendar.nextMonth')}
          onPress={() => handleStep(1)}
        />
      </View>
      <WeekdayInitials dates={weeks[0]} />
      <View style={styles.clip}>
        <SwipePager onStep={handleStep}>
          {weeks.map((dates, index) => (
            <WeekRow
              key={index}
              dates={dates}
              monthStart={monthStart}
              selectedDate={selectedDate}
              markedDates={markedDates}
              onSelect={onSelect}
            />
          ))}
        </SwipePager>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 8, paddingHorizontal: 8 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  title: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: 6 },
  weekday: { flex: 1, textAlign: 'center' },
  clip: { overflow: 'hidden' },
});

export default MonthCard;
