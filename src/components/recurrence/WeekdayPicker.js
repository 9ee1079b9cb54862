import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { listWeekdays, sortWeekdays } from '../../domain/habitSchedule';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import PressableScale from '../common/PressableScale';
import { getVariantColors } from '../common/variantColors';

const HIT_SLOP = { top: 6, bottom: 6, left: 2, right: 2 };

/**
 * Seven weekday circles in the order of the phone's week. `value` is ascending, and 0 is Sunday.
 * With `onChange` each is a checkbox; without it they are static and tinted.
 */
const WeekdayPicker = ({ label, value, tone = 'primary', onChange }) => {
  const palette = usePalette();
  const { firstWeekday, formatWeekday } = useFormatters();
  // Seven touch targets do not fit in one row of a narrow screen.
  const isWrapped = useIsNarrowScreen() && Boolean(onChange);
  const selectedColors = getVariantColors(palette, onChange ? 'solid' : 'tinted', tone);
  const idleColors = { background: palette.surfaceMuted, foreground: palette.textSecondary };

  const toggleWeekday = (weekday) =>
    onChange(
      value.includes(weekday)
        ? value.filter((selected) => selected !== weekday)
        : sortWeekdays([...value, weekday]),
    );

  const renderWeekday = (weekday) => {
    const isSelected = value.includes(weekday);
    const { background, foreground } = isSelected ? selectedColors : idleColors;
    const Circle = onChange ? PressableScale : View;
    const checkboxProps = onChange && {
      role: 'checkbox',
      label: formatWeekday(weekday, 'long'),
      'aria-checked': isSelected,
      hitSlop: isWrapped ? undefined : HIT_SLOP,
      onPress: () => toggleWeekday(weekday),
    };

    return (
      <Circle
        key={weekday}
        style={[
          styles.weekday,
          isWrapped ? styles.pill : styles.circle,
          { backgroundColor: background },
        ]}
        {...checkboxProps}
      >
        <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.4}>
          {formatWeekday(weekday, isWrapped ? 'short' : 'narrow')}
        </AppText>
      </Circle>
    );
  };

  return (
    <View role="group" aria-label={label} style={[styles.picker, isWrapped && styles.wrapped]}>
      {listWeekdays(firstWeekday).map(renderWeekday)}
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', justifyContent: 'space-between', gap: 4 },
  wrapped: { flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  weekday: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  circle: { flex: 1, maxWidth: SIZES.touchTarget, aspectRatio: 1 },
  pill: { width: '23%', height: SIZES.touchTarget },
});

export default WeekdayPicker;
