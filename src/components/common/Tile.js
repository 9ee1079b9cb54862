import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import FocusGradient from './FocusGradient';
import Icon from './Icon';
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

      <View style={styles.header}>
        <Icon name={icon} size={16} color={iconColor ?? tone} />
        <AppText role="heading" variant="tileTitle" color={isFocus ? 'white' : 'text'}>
          {title}
        </AppText>
        <View style={styles.status}>
          {typeof status === 'string' ? (
            <AppText variant="caption" color={tone ?? 'textSecondary'} numberOfLines={1}>
              {status}
            </AppText>
          ) : (
            status
          )}
        </View>
      </View>

      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.tileInset - 1 },
  focusTile: { padding: SPACING.tileInset, borderWidth: 0 },
  gradient: { borderRadius: RADII.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    marginBottom: 5,
    paddingHorizontal: SPACING.tile - SPACING.tileInset,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
});

export default Tile;
