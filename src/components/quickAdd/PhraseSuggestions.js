import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { PRIORITIES } from '../../domain/tasks';
import { useTags } from '../../hooks/taskQueries';
import { usePalette } from '../../hooks/usePalette';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import { getPriorityStyle } from '../tasks/priorityStyles';

const DATE_PHRASES = ['today', 'tomorrow', 'next week'];
const TAG_SUGGESTION_COUNT = 12;

/** Returns `{ phrase, label, ...chipProps }` for each suggestion of `kind`. */
const listSuggestions = (kind, { t, palette, unusedTags }) => {
  if (kind === 'date') {
    return DATE_PHRASES.map((phrase) => ({ phrase, label: t(`quickAdd.dates.${phrase}`) }));
  }
  if (kind === 'priority') {
    return PRIORITIES.map((priority) => ({
      phrase: `!${priority}`,
      label: t(`tasks.priorities.${priority}`),
      ...getPriorityStyle(priority, palette),
    }));
  }
  return unusedTags
    .slice(0, TAG_SUGGESTION_COUNT)
    .map((tag) => ({ phrase: `#${tag}`, label: `#${tag}` }));
};

/** Chips that type a phrase of `kind` for the user, which also teaches the syntax. */
const PhraseSuggestions = ({ kind, usedTags, onSelect }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const unusedTags = useTags().filter((tag) => !usedTags.includes(tag));
  const suggestions = listSuggestions(kind, { t, palette, unusedTags });

  if (suggestions.length === 0) {
    return (
      <AppText variant="footnote" color="textSecondary" style={styles.row}>
        {t('quickAdd.noTags')}
      </AppText>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.row}
    >
      {suggestions.map(({ phrase, ...chipProps }) => (
        <Chip key={phrase} onPress={() => onSelect(phrase)} {...chipProps} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: SPACING.sheet, paddingVertical: 4 },
});

export default PhraseSuggestions;
