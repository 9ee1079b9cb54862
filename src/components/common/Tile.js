import { StyleSheet } from 'react-native';

import Card from './Card';
import FocusGradient from './FocusGradient';
import TileHeader from './TileHeader';
import { RADII, SPACING } from '../../constants/theme';

/**
 * A dashboard tile that grows to fill its parent. Without `tone` it is a plain card; the tone
 * `focus` draws the gradient. `status` is a string or an element. Children start 9 pt from the edge.
 */
const Tile = ({ tone, icon, iconColor, title, status, style, children, ...cardProps }) => {
  const isFocus = tone === 'focus';

  return (
    <Card tone={tone} style={[styles.tile, isFocus && styles.focusTile, style]} {...cardProps}>
      {isFocus && <FocusGradient style={styles.gradient} />}
      <TileHeader tone={tone} icon={icon} iconColor={iconColor} title={title} status={status} />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.tileInset - 1 },
  focusTile: { padding: SPACING.tileInset, borderWidth: 0 },
  gradient: { borderRadius: RADII.card },
});

export default Tile;
