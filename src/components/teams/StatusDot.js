import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

export const getStatusColor = (palette, status) =>
  ({ todo: palette.handle, in_progress: palette.warning.fill, done: palette.primary.fill })[status];

const StatusDot = ({ status }) => {
  const palette = usePalette();

  return <View style={[styles.dot, { backgroundColor: getStatusColor(palette, status) }]} />;
};

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});

export default StatusDot;
