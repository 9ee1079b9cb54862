import { usePalette } from './usePalette';
import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/theme';

const CACHES_BY_PALETTE = new Map([
  [LIGHT_PALETTE, new WeakMap()],
  [DARK_PALETTE, new WeakMap()],
]);

const getCachedStyles = (palette, createStyles) => {
  const cache = CACHES_BY_PALETTE.get(palette);
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(palette));

  return cache.get(createStyles);
};

/** Returns `createStyles(palette)`, computed once per palette. Define it at module scope. */
export const useThemedStyles = (createStyles) => getCachedStyles(usePalette(), createStyles);
