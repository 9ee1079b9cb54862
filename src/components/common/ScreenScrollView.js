import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';

/** A column of cards within the screen margins. `hasTabBar` ends it above the tab bar. */
const ScreenScrollView = ({ hasTabBar = false, contentStyle, ...scrollProps }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasTabBar ? SPACING.scrollEnd : insets.bottom + SPACING.screen;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.screen },
});

export default ScreenScrollView;
