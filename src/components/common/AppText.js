import { Text } from 'react-native';

import { resolveColor, TYPOGRAPHY } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

/** Text in a `TYPOGRAPHY` variant. `color` is a tone name, a palette key or a palette value. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const palette = usePalette();
  const computedStyle = { color: resolveColor(palette, color), textAlign: align };

  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TYPOGRAPHY[variant], computedStyle, style]}
      {...textProps}
    />
  );
};

export default AppText;
