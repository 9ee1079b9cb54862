import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/usePalette';

/** Fills its parent with the dark green gradient. `style` sets the corner radius. */
const FocusGradient = ({ style }) => {
  const palette = usePalette();

  return (
    <LinearGradient
      colors={palette.focusGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
};

export default FocusGradient;
