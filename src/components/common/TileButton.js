import { StyleSheet } from 'react-native';

import Button from './Button';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

/** The action at the bottom of a `Tile`. Takes the props of `Button`; a narrow screen drops `icon`. */
const TileButton = ({ icon, variant = 'inset', style, ...buttonProps }) => {
  const isNarrow = useIsNarrowScreen();

  return (
    <Button
      isCompact
      icon={isNarrow ? undefined : icon}
      variant={variant}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
};

const styles = StyleSheet.create({
  button: { marginTop: 'auto', paddingHorizontal: 8 },
});

export default TileButton;
