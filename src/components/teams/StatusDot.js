import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from './statusStyles';
import { RADII } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

const StatusDot = ({ status }) => {
  const palette = usePalette();

  return <View style={[styles.dot, { backgroundColor: palette[STATUS_TONES[status]].fill }]} />;
};

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.round },
});

export default StatusDot;
