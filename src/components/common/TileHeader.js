import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { SPACING } from '../../constants/theme';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';

const HEADER_HEIGHT = 32;

/**
 * A `status` that does not fit wraps to a second line. That line is clipped for a text, in place
 * of an ellipsis, and shown for an element, which may be a control.
 */
const TileHeader = ({ tone, icon, iconColor, title, status }) => {
  const { fontScale } = useWindowMetrics();
  const lineStyle = { height: HEADER_HEIGHT * Math.max(fontScale, 1) };
  const isStatusText = typeof status === 'string';

  return (
    <View style={[styles.header, isStatusText && [styles.clipping, lineStyle]]}>
      <View style={[styles.group, lineStyle]}>
        <Icon name={icon} size={16} color={iconColor ?? tone} />
        <AppText role="heading" variant="tileTitle" color={tone === 'focus' ? 'white' : 'text'}>
          {title}
        </AppText>
      </View>

      {isStatusText ? (
        <AppText variant="caption" color={tone ?? 'textSecondary'}>
          {status}
        </AppText>
      ) : (
        <View style={styles.group}>{status}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginBottom: 5,
    paddingHorizontal: SPACING.tile - SPACING.tileInset,
  },
  clipping: { overflow: 'hidden' },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

export default TileHeader;
