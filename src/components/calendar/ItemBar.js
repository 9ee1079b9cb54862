import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';

/** The vertical bar before an item's title. It is as tall as its row. */
const ItemBar = ({ color, style }) => (
  <View style={[styles.bar, { backgroundColor: color }, style]} />
);

const styles = StyleSheet.create({
  bar: { width: 4, alignSelf: 'stretch', borderRadius: RADII.round },
});

export default ItemBar;
