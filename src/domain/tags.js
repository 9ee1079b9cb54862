const TAG_SEPARATOR_PATTERN = /[\s,#]+/;

/** Returns the distinct lowercase tags in `text`, which spaces, commas or '#' separate. */
export const parseTags = (text) => [
  ...new Set(text.toLowerCase().split(TAG_SEPARATOR_PATTERN).filter(Boolean)),
];

export const mergeTags = (tags, addedTags) => [...new Set([...tags, ...addedTags])];
