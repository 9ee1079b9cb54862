import { useMemo, useState } from 'react';

import { useNow, useToday } from './useClock';
import { useTimezone } from './useUser';
import { parseQuickAdd, removeTokens } from '../domain/quickAdd';
import { isDayFirstLocale } from '../services/deviceDateOrder';

const EMPTY_DRAFT = { text: '', dismissedTexts: [], isDueToday: true };

/**
 * Holds the line of Quick add with its `tokens` and task `fields`. A task is due today until the
 * line names a date or the date is removed.
 */
export const useQuickAddDraft = () => {
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { text, dismissedTexts, isDueToday } = draft;
  const now = useNow();
  const today = useToday();
  const timezone = useTimezone();

  const { tokens, fields } = useMemo(
    () =>
      parseQuickAdd(text, { now, today, timezone, isDayFirst: isDayFirstLocale() }, dismissedTexts),
    [text, now, today, timezone, dismissedTexts],
  );

  const changeDraft = (changes) => setDraft({ ...draft, ...changes });
  const findTokens = (kind, value) =>
    tokens.filter((token) => token.kind === kind && (value === undefined || token.value === value));

  /** A date or repeat phrase may be part of the title, so its words stay. Markers are deleted. */
  const removePart = (kind, value) => {
    const partTokens = findTokens(kind, value);
    if (kind === 'priority' || kind === 'tag') {
      changeDraft({ text: removeTokens(text, partTokens) });
      return;
    }

    changeDraft({
      dismissedTexts: [...dismissedTexts, ...partTokens.map((token) => token.text)],
      isDueToday: isDueToday && kind !== 'date',
    });
  };

  /** Appends `phrase` in place of `replacedTokens`. */
  const insertPhrase = (phrase, replacedTokens) =>
    changeDraft({
      text: `${removeTokens(text, replacedTokens).trimEnd()} ${phrase} `.trimStart(),
      dismissedTexts: dismissedTexts.filter((dismissedText) => dismissedText !== phrase),
    });

  return {
    text,
    tokens,
    fields: { dueDate: isDueToday ? today : null, ...fields },
    findTokens,
    removePart,
    insertPhrase,
    setText: (nextText) => changeDraft({ text: nextText.replaceAll('\n', ' ') }),
    clear: () => setDraft(EMPTY_DRAFT),
  };
};
