import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { getVariantColors } from './variantColors';
import { usePalette } from '../../hooks/usePalette';

/** A filled icon on a rounded square. `variant` is as in `Button`. */
const IconBox = ({ icon, tone = 'primary', variant = 'tinted', size = 30, style }) => {
  const palette = usePalette();
  const { background, foreground } = getVariantColors(palette, variant, tone);
  const boxStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: background,
  };

  return (
    <View style={[styles.box, boxStyle, style]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});

export default IconBox;
