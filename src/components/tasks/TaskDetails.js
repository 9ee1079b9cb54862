import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWindowMetrics } from '../../hooks/useWindowMetrics';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const Detail = memo(function Detail({ icon, text, color = 'textSecondary', minHeight, lineCount }) {
  const label = text && (
    <AppText variant="caption" color={color} numberOfLines={lineCount} style={styles.text}>
      {text}
    </AppText>
  );
  if (!icon) return label;

  return (
    <View style={[styles.detail, { minHeight }]}>
      <Icon name={icon} size={13} color={color} />
      {label}
    </View>
  );
});

/**
 * The metadata line of a task row; `details` is the result of listTaskDetails. Entries that do
 * not fit wrap to a clipped second line, so none is cut in half. Large text shows every line.
 */
const TaskDetails = ({ details }) => {
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowMetrics();
  if (details.length === 0) return null;

  const lineHeight = Math.ceil(TYPOGRAPHY.caption.lineHeight * fontScale);

  return (
    <View style={[styles.line, !isLargeText && { maxHeight: lineHeight }]}>
      {details.map(({ icon, text, color }, index) => (
        // Keyed by index, so that a recycled row updates its views in place.
        <Detail
          key={index}
          icon={icon}
          text={text}
          color={color}
          minHeight={lineHeight}
          lineCount={isLargeText ? 2 : 1}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, overflow: 'hidden' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  text: { flexShrink: 1, maxWidth: '100%' },
});

export default TaskDetails;
