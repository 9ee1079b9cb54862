import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../common/AppText';

/**
 * A `value` over its `caption`, read as one phrase. It shares a row equally with its siblings;
 * with large text, its parent stacks them.
 */
const StatisticCell = ({ value, caption, variant = 'title3', color, style }) => {
  const isLargeText = useIsLargeText();

  return (
    <View
      accessible
      aria-label={`${value} ${caption}`}
      style={[styles.cell, !isLargeText && styles.column, style]}
    >
      <AppText variant={variant} color={color} align="center">
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {caption}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingHorizontal: 4 },
  column: { flexBasis: 0 },
});

export default StatisticCell;
