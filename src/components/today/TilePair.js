import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';

const TILE_HEIGHT = 216;
const NARROW_TILE_WIDTH = 158;

/** On a small phone the narrow tile gives way, so that the other stays readable. */
const NARROW_TILE_MAX_SHARE = 0.47;

/** Two tiles side by side, or stacked under large text. `narrowSide` is 'left' or 'right'. */
const TilePair = ({ left, right, narrowSide }) => {
  const isStacked = useIsLargeText();
  const rowWidth = useWindowMetrics().width - 2 * SPACING.screen;
  const narrowStyle = { width: Math.min(NARROW_TILE_WIDTH, rowWidth * NARROW_TILE_MAX_SHARE) };

  const getCellStyle = (side) => {
    if (isStacked) return styles.cell;
    return [styles.cell, side === narrowSide ? narrowStyle : styles.wideCell];
  };

  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={getCellStyle('left')}>{left}</View>
      <View style={getCellStyle('right')}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { gap: SPACING.cardGap },
  row: { flexDirection: 'row' },
  cell: { minHeight: TILE_HEIGHT },
  wideCell: { flex: 1 },
});

export default TilePair;
