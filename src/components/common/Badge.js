import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { BAR_MAX_FONT_SCALE } from './fontScaleLimits';
import Icon from './Icon';
import { getVariantColors } from './variantColors';
import { RADII, SIZES } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

/** A small static pill, tinted by `tone` or filled if `isSolid`. */
const Badge = ({ label, icon, tone = 'primary', isSolid = false, style }) => {
  const palette = usePalette();
  const { background, foreground } = getVariantColors(palette, isSolid ? 'solid' : 'tinted', tone);

  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText
        variant="micro"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    minHeight: SIZES.badge,
    paddingHorizontal: 8,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
});

export default Badge;
