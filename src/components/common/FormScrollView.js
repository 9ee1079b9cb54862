import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';

// Keeps the error message and the control under the focused input above the keyboard.
const KEYBOARD_CLEARANCE = 96;

/** A `ScreenScrollView` for forms: it scrolls the focused input above the keyboard. */
const FormScrollView = ({ contentStyle, ...scrollProps }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + SPACING.screen;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.cardGap, paddingHorizontal: SPACING.screen },
});

export default FormScrollView;
