import { StyleSheet } from 'react-native';

import Button from './Button';

/** The action at the bottom of a `Tile`. Takes the props of `Button`. */
const TileButton = ({ variant = 'inset', style, ...buttonProps }) => (
  <Button isCompact variant={variant} style={[styles.button, style]} {...buttonProps} />
);

const styles = StyleSheet.create({
  button: { marginTop: 'auto', paddingHorizontal: 8 },
});

export default TileButton;
