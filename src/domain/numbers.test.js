import { parseDecimal } from './numbers';

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  [' 1 500 ', 1500],
  [',5', 0.5],
])('parseDecimal reads "%s"', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'abc', '1,2,3', '1e3', '0x10'])('parseDecimal rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
