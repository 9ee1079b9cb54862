import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Chip from '../common/Chip';

/** Replies that one tap sends, such as an amendment or the choice of a task. */
const SuggestionChips = ({ suggestions, onSelect }) => {
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((text) => (
        <Chip key={text} label={text} onPress={() => onSelect(text)} style={styles.chip} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: SPACING.screen, paddingVertical: 4 },
  chip: { maxWidth: 260 },
});

export default SuggestionChips;
