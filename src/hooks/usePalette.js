import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/theme';

/** Returns the palette of the system's colour scheme. */
export const usePalette = () => (useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE);
