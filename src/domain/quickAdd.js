/**
 * Parses one line such as "Renew passport friday 3pm !high #admin". A token is
 * `{ kind, start, end, text, value }`, with `kind` one of priority, tag, repeat and date.
 */
import { addDays, addMinutes, toInstant } from './dates';
import { findDatePhrase } from './quickAddDates';
import { parseRepeat, REPEAT_PATTERN } from './quickAddRepeats';
import { getNextOccurrenceDate } from './recurrence';
import { buildRule, createPattern } from './recurrencePattern';
import { DEFAULT_ESTIMATE_MIN } from './tasks';
import { LIMITS } from '../constants/limits';

/** A longer line cannot hold a valid task, so it fails validation without being parsed. */
const MAX_LINE_LENGTH = 2000;

const PRIORITY_BY_WORD = { high: 'high', medium: 'medium', med: 'medium', low: 'low' };

const PRIORITY_PATTERN = /(^|\s)(!(high|medium|med|low))(?=\s|$)/gi;
/** A number such as "#42" is a reference, not a tag. */
const TAG_PATTERN = /(^|\s)(#(?!\d+\b)([^\s#,]*[^\s#,.!?;:]))/g;
const PHRASE_PIECE_PATTERN = /(^|\s)((\S+(?:\s\S+)*))/g;

/** The groups of `pattern` are the preceding space, the token and the word that holds its value. */
const findTokens = (text, kind, pattern, readValue) =>
  [...text.matchAll(pattern)].map(({ index, 1: space, 2: tokenText, 3: word }) => {
    const start = index + space.length;
    const value = readValue(word.toLowerCase());
    return { kind, start, end: start + tokenText.length, text: tokenText, value };
  });

/** Replaces `tokens` with spaces, which keeps the offsets of the remaining text. */
const maskTokens = (text, tokens) =>
  tokens.reduce(
    (masked, { start, end }) => masked.slice(0, start).padEnd(end) + masked.slice(end),
    text,
  );

/**
 * Returns the tokens of the last date phrase that the user has not dismissed. A phrase that
 * masked tokens interrupt, as in "friday !high 3pm", has one token for each piece.
 */
const findDateTokens = (text, context, isAccepted) => {
  const phrase = findDatePhrase(text, context);
  if (phrase === null) return [];

  const phraseText = text.slice(phrase.start, phrase.end).padStart(phrase.end);
  const tokens = findTokens(phraseText, 'date', PHRASE_PIECE_PATTERN, () => phrase.value);
  if (tokens.every(isAccepted)) return tokens;

  return findDateTokens(maskTokens(text, tokens), context, isAccepted);
};

const tokenizeLine = (text, context, dismissedTexts) => {
  if (text.length > MAX_LINE_LENGTH) return [];

  const isAccepted = (token) => !dismissedTexts.includes(token.text);
  const priorities = findTokens(
    text,
    'priority',
    PRIORITY_PATTERN,
    (word) => PRIORITY_BY_WORD[word],
  );
  const tags = findTokens(text, 'tag', TAG_PATTERN, (word) => word);
  const repeats = findTokens(text, 'repeat', REPEAT_PATTERN, parseRepeat);
  const dateText = maskTokens(text, [...priorities, ...tags, ...repeats]);
  const dates = findDateTokens(dateText, context, isAccepted);

  return [...priorities, ...tags, ...repeats.filter(isAccepted).slice(-1), ...dates];
};

const buildRecurrence = (repeat, fromDate, timezone) => {
  const pattern = { ...createPattern(repeat.frequency, fromDate), ...repeat };
  const previousDate = addDays(fromDate, -1);

  // The interval counts from the first occurrence, so it does not delay that one.
  const dueDate = getNextOccurrenceDate({
    rule: buildRule({ ...pattern, interval: 1 }),
    anchorDate: previousDate,
    afterDate: previousDate,
  });
  return { recurrenceRule: buildRule(pattern), recurrenceTimezone: timezone, dueDate };
};

const buildBlock = ({ minuteOfDay, durationMin }, dueDate, timezone) => {
  const { min, max } = LIMITS.estimateMin;
  const estimateMin = durationMin >= min && durationMin <= max ? durationMin : DEFAULT_ESTIMATE_MIN;
  const blockStart = toInstant(dueDate, minuteOfDay, timezone);

  return { blockStart, blockEnd: addMinutes(blockStart, estimateMin), estimateMin };
};

const buildScheduleFields = ({ schedule, repeat }, { today, timezone }) => {
  const dateFields = repeat
    ? buildRecurrence(repeat, schedule?.date ?? today, timezone)
    : schedule && { dueDate: schedule.date };
  if (!schedule || schedule.minuteOfDay === null) return dateFields;

  return { ...dateFields, ...buildBlock(schedule, dateFields.dueDate, timezone) };
};

/**
 * Returns the recognised `tokens` in text order and the task `fields` that the line sets. The
 * date and repeat phrases listed in `dismissedTexts` stay part of the title.
 */
export const parseQuickAdd = (text, context, dismissedTexts = []) => {
  const tokens = tokenizeLine(text, context, dismissedTexts).sort(
    (first, second) => first.start - second.start,
  );
  const listValues = (kind) =>
    tokens.filter((token) => token.kind === kind).map(({ value }) => value);
  const [schedule] = listValues('date');
  const [repeat] = listValues('repeat');

  const fields = {
    title: maskTokens(text, tokens)
      .replace(/\s+/g, ' ')
      .replace(/ ?, ?$| (?=[,.])/g, '')
      .trim(),
    priority: listValues('priority').at(-1) ?? 'medium',
    tags: [...new Set(listValues('tag'))],
    ...buildScheduleFields({ schedule, repeat }, context),
  };
  return { tokens, fields };
};

/** Returns `text` as consecutive `{ start, text, token }` parts; `token` is absent between tokens. */
export const splitByTokens = (text, tokens) => {
  const parts = tokens.flatMap((token, index) => {
    const start = tokens[index - 1]?.end ?? 0;
    return [
      { start, text: text.slice(start, token.start) },
      { start: token.start, text: text.slice(token.start, token.end), token },
    ];
  });
  const restStart = tokens.at(-1)?.end ?? 0;

  return [...parts, { start: restStart, text: text.slice(restStart) }].filter((part) => part.text);
};

export const removeTokens = (text, tokens) =>
  maskTokens(text, tokens).replace(/ {2,}/g, ' ').trimStart();
