import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/**
 * The metadata line of a task row; `details` is the result of listTaskDetails. Entries that do
 * not fit wrap to a clipped second line, so none is cut in half. Large text shows every line.
 */
const TaskDetails = ({ details }) => {
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  if (details.length === 0) return null;

  const lineHeight = Math.ceil(TYPOGRAPHY.caption.lineHeight * fontScale);

  return (
    <View style={[styles.line, !isLargeText && { maxHeight: lineHeight }]}>
      {details.map(({ key, icon, text, color = 'textSecondary' }) => (
        <View key={key} style={[styles.detail, { minHeight: lineHeight }]}>
          {icon && <Icon name={icon} size={13} color={color} />}
          {text && (
            <AppText variant="caption" color={color} numberOfLines={1} style={styles.text}>
              {text}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, overflow: 'hidden' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  text: { flexShrink: 1 },
});

export default TaskDetails;
