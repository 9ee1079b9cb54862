import { parseMarkup, toPlainText } from './markup';

test('double asterisks mark bold spans', () => {
  expect(parseMarkup('Just **Yoga** today')).toEqual([
    { text: 'Just ', isBold: false },
    { text: 'Yoga', isBold: true },
    { text: ' today', isBold: false },
  ]);
});

test('an escaped title is shown as typed', () => {
  expect(parseMarkup(String.raw`**\*\*a\\b\*\***`)).toEqual([
    { text: String.raw`**a\b**`, isBold: true },
  ]);
});

test.each(['2 * 3', 'ends with \\', 'two\nlines', '🎉 done'])('%j stays as it is', (text) => {
  expect(toPlainText(text)).toBe(text);
});
