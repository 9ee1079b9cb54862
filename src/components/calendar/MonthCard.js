import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MonthPages from './MonthPages';
import SwipePager from './SwipePager';
import { addMonths, getMonthStart } from '../../domain/dates';
import { listWeekdays } from '../../domain/habitSchedule';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { BAR_MAX_FONT_SCALE } from '../common/fontScaleLimits';
import IconButton from '../common/IconButton';
import TextAction from '../common/TextAction';

const WeekdayInitials = memo(function WeekdayInitials() {
  const { formatWeekday, firstWeekday } = useFormatters();
  const weekdays = listWeekdays(firstWeekday);

  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdays.map((weekday) => (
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
});

/** The state of the shown month, which follows each change of `selectedDate`. */
const useMonthStart = (selectedDate) => {
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const [appliedDate, setAppliedDate] = useState(selectedDate);

  if (selectedDate !== appliedDate) {
    setAppliedDate(selectedDate);
    setMonthStart(getMonthStart(selectedDate));
  }
  return [monthStart, setMonthStart];
};

const MonthCard = ({ selectedDate, onSelect, onSelectToday }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [monthStart, setMonthStart] = useMonthStart(selectedDate);
  const showsToday = selectedDate === today && monthStart === getMonthStart(today);

  const handleStep = useCallback(
    (step) => setMonthStart((current) => addMonths(current, step)),
    [setMonthStart],
  );

  const handleToday = () => {
    setMonthStart(getMonthStart(today));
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
      <WeekdayInitials />
      <View style={styles.clip}>
        <SwipePager onStep={handleStep}>
          <MonthPages monthStart={monthStart} selectedDate={selectedDate} onSelect={onSelect} />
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
