import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';
import { getVariantColors } from './variantColors';
import { RADII, SIZES } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

/**
 * A pill button. `variant` is solid, tinted, inset, muted, surface or plain. While `isBusy` it
 * keeps its size, shows a spinner and ignores presses.
 */
const Button = ({
  label,
  icon,
  variant = 'solid',
  tone = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...pressableProps
}) => {
  const palette = usePalette();
  const { background, foreground } = isDisabled
    ? { background: palette.track, foreground: palette.textSecondary }
    : getVariantColors(palette, variant, tone);

  return (
    <PressableScale
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
      {...pressableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={isCompact ? 16 : 19} color={foreground} />}
        <AppText
          variant={isCompact ? 'buttonCompact' : 'button'}
          color={foreground}
          align="center"
          maxFontSizeMultiplier={isCompact ? 1.4 : 1.6}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={foreground} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: SIZES.button,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: RADII.round,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 16 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});

export default Button;
