import { normalizeSearchText } from './text';

const SUGGESTION_COUNT = 4;
const TAG_SEPARATOR_PATTERN = /[\s,#]+/;

/** Returns the distinct lowercase tags in `text`, which spaces, commas or '#' separate. */
export const parseTags = (text) => [
  ...new Set(text.toLowerCase().split(TAG_SEPARATOR_PATTERN).filter(Boolean)),
];

export const mergeTags = (tags, addedTags) => [...new Set([...tags, ...addedTags])];

/** Returns the first few of `knownTags` that start with `prefix`, ignoring case and accents. */
export const suggestTags = (knownTags, { prefix, excludedTags }) => {
  const normalizedPrefix = normalizeSearchText(prefix.replace('#', ''));

  return knownTags
    .filter((tag) => !excludedTags.includes(tag))
    .filter((tag) => normalizeSearchText(tag).startsWith(normalizedPrefix))
    .slice(0, SUGGESTION_COUNT);
};
