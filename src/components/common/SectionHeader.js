import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePalette } from '../../hooks/usePalette';

/** A list section's `title` and `count`, after a `dotTone` square. Children go at the end. */
const SectionHeader = ({ title, count, color, dotTone, style, children }) => {
  const palette = usePalette();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.header, isLargeText && styles.wrapping, style]}>
      <View style={styles.heading}>
        {dotTone && <View style={[styles.dot, { backgroundColor: palette[dotTone].fill }]} />}
        <AppText
          role="heading"
          variant="title3"
          color={color}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText variant="label" color="textSecondary" style={styles.count}>
        {count}
      </AppText>
      <View>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 30,
    paddingHorizontal: 4,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  heading: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  dot: { width: 12, height: 12, borderRadius: 4 },
  title: { flexShrink: 1 },
  count: { flexGrow: 1, flexShrink: 0, marginTop: 2 },
});

export default SectionHeader;
