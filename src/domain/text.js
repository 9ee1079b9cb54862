const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes letter case, accents and typographic apostrophes; SQLite's LIKE folds only ASCII. */
export const normalizeSearchText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .replaceAll('’', "'");

/** Orders by code unit, which for dates and instants is chronological. */
export const compareStrings = (first, second) => Number(first > second) - Number(first < second);

/** Joins the `details` that are present into one line: "Event · 1 hour". */
export const joinDetails = (details) => details.filter(Boolean).join(' · ');
