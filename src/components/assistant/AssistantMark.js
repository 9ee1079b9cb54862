import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import Icon from '../common/Icon';

/** The assistant's avatar. */
const AssistantMark = ({ size, style }) => {
  const { ai } = usePalette();
  const sizeStyle = { width: size, height: size, borderRadius: size / 3 };

  return (
    <LinearGradient colors={[ai.fill, ai.accent]} style={[styles.mark, sizeStyle, style]}>
      <Icon name="sparkles" size={Math.round(size * 0.54)} color="onAccent" />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});

export default AssistantMark;
