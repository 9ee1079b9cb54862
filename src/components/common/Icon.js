import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { resolveColor } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

/** An Ionicons glyph, hidden from screen readers. `color` is as in `AppText`. */
const Icon = ({ name, size = 20, color = 'text', style }) => {
  const palette = usePalette();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(palette, color)}
      style={style}
    />
  );
};

export default memo(Icon);
