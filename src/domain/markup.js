/** The assistant's markup: `**` toggles bold, and a backslash makes the next character literal. */
const TOKEN_PATTERN = /\\([^])|\*\*|[^\\*]+|[^]/g;

/** Returns `[{ text, isBold }]`, with no empty span. */
export const parseMarkup = (markup) => {
  const spans = [{ text: '', isBold: false }];

  for (const [token, escapedCharacter] of markup.matchAll(TOKEN_PATTERN)) {
    const span = spans.at(-1);

    if (token === '**') spans.push({ text: '', isBold: !span.isBold });
    else span.text += escapedCharacter ?? token;
  }
  return spans.filter(({ text }) => text !== '');
};

export const toPlainText = (markup) =>
  parseMarkup(markup)
    .map(({ text }) => text)
    .join('');
