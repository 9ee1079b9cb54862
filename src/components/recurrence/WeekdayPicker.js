import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { DAYS_PER_WEEK } from '../../domain/dates';
import { sortWeekdays } from '../../domain/recurrencePattern';
import { useFormatters } from '../../hooks/useFormatters';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import PressableScale from '../common/PressableScale';

/** Seven toggles in the order of the phone's week. `value` is ascending, and 0 is Sunday. */
const WeekdayPicker = ({ label, value, tone = 'primary', onChange }) => {
  const palette = usePalette();
  const { firstWeekday, formatWeekday } = useFormatters();
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );

  const renderWeekday = (weekday) => {
    const isSelected = value.includes(weekday);
    const backgroundColor = isSelected ? palette[tone].accent : palette.surfaceMuted;
    const toggledValue = isSelected
      ? value.filter((selected) => selected !== weekday)
      : sortWeekdays([...value, weekday]);

    return (
      <PressableScale
        key={weekday}
        role="checkbox"
        label={formatWeekday(weekday, 'long')}
        aria-checked={isSelected}
        hitSlop={4}
        onPress={() => onChange(toggledValue)}
        style={[styles.weekday, { backgroundColor }]}
      >
        <AppText
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {formatWeekday(weekday, 'narrow')}
        </AppText>
      </PressableScale>
    );
  };

  return (
    <View role="group" aria-label={label} style={styles.picker}>
      {weekdays.map(renderWeekday)}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  weekday: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: SIZES.touchTarget,
    aspectRatio: 1,
    borderRadius: RADII.round,
  },
});

export default WeekdayPicker;
