import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DateCell from './DateCell';
import { getMonthStart, getWeekday } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';

/** Seven `dates` with their dots: a row of the month of `monthStart`, or else the week strip. */
const WeekRow = ({ dates, monthStart, selectedDate, markedDates, onSelect }) => {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();

  const renderCell = (date) => {
    const isToday = date === today;
    const hasEvents = markedDates?.eventDates.includes(date);
    const hasTasks = markedDates?.taskDates.includes(date);
    const labelParts = [
      formatDate(date, 'long'),
      isToday && t('calendar.dayMarks.today'),
      hasEvents && t('calendar.dayMarks.events'),
      hasTasks && t('calendar.dayMarks.tasks'),
    ];

    return (
      <DateCell
        key={date}
        date={date}
        label={labelParts.filter(Boolean).join(', ')}
        weekday={monthStart ? undefined : formatWeekday(getWeekday(date))}
        hasEvents={hasEvents}
        hasTasks={hasTasks}
        isToday={isToday}
        isSelected={date === selectedDate}
        isMuted={Boolean(monthStart) && getMonthStart(date) !== monthStart}
        onSelect={onSelect}
      />
    );
  };

  return <View style={styles.row}>{dates.map(renderCell)}</View>;
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
});

export default WeekRow;
