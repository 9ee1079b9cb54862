/**
 * Returns the background and foreground of a button-like control.
 * @param {'solid' | 'tinted' | 'inset' | 'muted' | 'surface' | 'plain'} variant
 */
export const getVariantColors = (palette, variant, tone) => {
  const { accent, container, onAccent } = palette[tone];

  switch (variant) {
    case 'solid':
      return { background: accent, foreground: onAccent };
    case 'tinted':
      return { background: container, foreground: accent };
    case 'inset':
      return { background: palette.inset, foreground: accent };
    case 'muted':
      return { background: palette.track, foreground: palette.text };
    case 'surface':
      return { background: palette.surface, foreground: palette.text };
    default:
      return { background: palette.transparent, foreground: accent };
  }
};
