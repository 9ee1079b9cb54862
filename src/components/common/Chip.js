import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { BODY_MAX_FONT_SCALE } from './fontScaleLimits';
import Icon from './Icon';
import PressableScale from './PressableScale';
import { RADII, SIZES } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePalette } from '../../hooks/usePalette';

const getChipColors = (palette, { tone, isSelected, isSolid }) => {
  const { accent, container, onAccent } = palette[tone];

  if (!isSelected)
    return { background: palette.surface, border: palette.divider, text: palette.text };
  if (isSolid) return { background: accent, border: accent, text: onAccent };
  return { background: container, border: accent, text: accent };
};

/**
 * A pill to tap. With `isSelected` defined its role is checkbox (pass `role="radio"` for a single
 * choice); selected, it is tinted, or filled if `isSolid`. `dotTone` draws a dot before `label`.
 */
const Chip = ({
  label,
  icon,
  iconColor,
  trailingIcon,
  dotTone,
  tone = 'primary',
  isSelected,
  isSolid = false,
  maxFontSizeMultiplier = BODY_MAX_FONT_SCALE,
  style,
  ...pressableProps
}) => {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { background, border, text } = getChipColors(palette, { tone, isSelected, isSolid });

  return (
    <PressableScale
      label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={4}
      style={[styles.chip, { backgroundColor: background, borderColor: border }, style]}
      {...pressableProps}
    >
      {dotTone && <View style={[styles.dot, { backgroundColor: palette[dotTone].fill }]} />}
      {icon && <Icon name={icon} size={15} color={iconColor ?? text} />}
      <AppText
        variant="label"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        color={text}
        numberOfLines={isLargeText ? 2 : 1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={text} />}
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZES.chip,
    paddingHorizontal: 13,
    borderRadius: RADII.round,
    borderWidth: 1,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.round },
  label: { flexShrink: 1 },
});

export default Chip;
