import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getMaxFontScale } from './fontScaleLimits';
import { resolveColor, TYPOGRAPHY } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

/** Text in a `TYPOGRAPHY` variant. `color` is a tone name, a palette key or a palette value. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const colorStyles = useThemedStyles(createColorStyles);

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[variantStyles[variant], colorStyles[color] ?? { color }, alignStyles[align], style]}
      {...textProps}
    />
  );
};

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

/** One style for each tone and each single colour of `palette`. */
const createColorStyles = (palette) => {
  const entries = Object.keys(palette)
    .map((name) => [name, { color: resolveColor(palette, name) }])
    .filter(([, { color }]) => typeof color === 'string');

  return StyleSheet.create(Object.fromEntries(entries));
};

export default memo(AppText);
