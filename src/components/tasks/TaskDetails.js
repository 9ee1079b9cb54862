import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** The metadata line of a task row. `details` is the result of listTaskDetails. */
const TaskDetails = ({ details }) => {
  const isLargeText = useIsLargeText();
  if (details.length === 0) return null;

  return (
    <View style={[styles.line, isLargeText && styles.wrapping]}>
      {details.map(({ key, icon, text, color = 'textSecondary', canShrink }) => (
        <View key={key} style={[styles.detail, canShrink && styles.shrinking]}>
          {icon && <Icon name={icon} size={13} color={color} />}
          {text && (
            <AppText variant="caption" color={color} numberOfLines={1} style={styles.shrinking}>
              {text}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 8, overflow: 'hidden' },
  wrapping: { flexWrap: 'wrap' },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  shrinking: { flexShrink: 1, overflow: 'hidden' },
});

export default TaskDetails;
