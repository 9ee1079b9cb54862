import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';

/** A `value` over its `caption`, read as one phrase. It shares a row equally with its siblings. */
const StatisticCell = ({ value, caption, variant = 'title3', color, style }) => (
  <View accessible aria-label={`${value} ${caption}`} style={[styles.cell, style]}>
    <AppText variant={variant} color={color} align="center">
      {value}
    </AppText>
    <AppText variant="caption" color="textSecondary" align="center">
      {caption}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: 4 },
});

export default StatisticCell;
