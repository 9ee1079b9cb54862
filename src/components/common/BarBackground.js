import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';

/** Fills a bar with blurred `surface`. Android's bars are opaque, as in Material Design. */
const BarBackground = () => {
  const palette = usePalette();

  if (Platform.OS === 'android') {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.surface }]} />;
  }

  return (
    <BlurView
      intensity={70}
      tint={palette.isDark ? 'dark' : 'light'}
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.bar }]} />
    </BlurView>
  );
};

export default BarBackground;
