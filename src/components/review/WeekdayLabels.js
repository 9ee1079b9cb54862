import { StyleSheet, View } from 'react-native';

import { getWeekday } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../common/AppText';

/** The weekday initials under seven equal columns. */
const WeekdayLabels = ({ days, color = 'textSecondary' }) => {
  const { formatWeekday } = useFormatters();

  return (
    <View style={styles.row}>
      {days.map(({ date }) => (
        <AppText
          key={date}
          variant="micro"
          color={color}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {formatWeekday(getWeekday(date), 'narrow')}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: 5 },
  label: { flex: 1 },
});

export default WeekdayLabels;
