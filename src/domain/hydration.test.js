import { getFillFraction, getWaterPercent, parseWaterAmount } from './hydration';

test('the glass is capped at full', () => {
  expect(getFillFraction(2500, 2000)).toBe(1);
});

test('the percentage does not round an unmet goal up to 100', () => {
  expect(getWaterPercent(1999, 2000)).toBe(99);
});

test.each(['', '0', '5001', 'a lot'])('the amount "%s" is invalid', (text) => {
  expect(parseWaterAmount(text)).toBeNull();
});

test('an amount with a decimal comma is rounded to whole millilitres', () => {
  expect(parseWaterAmount('12,6')).toBe(13);
});
