import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import { BAR_MAX_FONT_SCALE } from '../common/fontScaleLimits';
import PressableScale from '../common/PressableScale';

/** A button in an `ItemStrip`: `leading`, `title`, then `detail` in the colour of `tone`. */
const StripItem = ({ title, detail, tone, leading, style, ...pressableProps }) => {
  const palette = usePalette();

  return (
    <PressableScale
      hitSlop={{ top: 4, bottom: 4 }}
      style={[styles.item, { backgroundColor: palette[tone].container }, style]}
      {...pressableProps}
    >
      {leading}
      <AppText
        variant="label"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} color={tone}>
          {detail}
        </AppText>
      )}
    </PressableScale>
  );
};

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.chip,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.valueField,
  },
  title: { maxWidth: 170 },
});

export default StripItem;
