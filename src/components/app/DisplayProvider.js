import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../../constants/theme';
import { PaletteContext } from '../../hooks/usePalette';
import { WindowMetricsContext } from '../../hooks/useWindowMetrics';

/** Subscribes to the system once. React Native's hooks would add a listener for every text. */
const DisplayProvider = ({ children }) => {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const windowMetrics = useWindowDimensions();

  return (
    <PaletteContext value={palette}>
      <WindowMetricsContext value={windowMetrics}>{children}</WindowMetricsContext>
    </PaletteContext>
  );
};

export default DisplayProvider;
