import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { navigationRef } from './navigationRef';
import { usePalette } from '../hooks/usePalette';

const ThemedNavigationContainer = ({ children }) => {
  const palette = usePalette();
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background: palette.canvas } }),
    [baseTheme, palette],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      {children}
    </NavigationContainer>
  );
};

export default ThemedNavigationContainer;
