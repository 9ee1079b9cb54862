import { getBoardGeometry, getColumnIndexAt } from './teamBoard';

const GEOMETRY = { margin: 16, gap: 8, columnWidth: 158 };

test.each([
  [-40, 0],
  [177, 0],
  [179, 1],
  [345, 2],
  [900, 2],
])('contentX=%d is in column %d', (contentX, expectedIndex) => {
  expect(getColumnIndexAt(contentX, GEOMETRY)).toBe(expectedIndex);
});

test('columns fill a wide viewport, which then does not scroll', () => {
  expect(getBoardGeometry(768, 1)).toMatchObject({ columnWidth: 240, maxScrollX: 0 });
});

test('columns widen with the font scale', () => {
  expect(getBoardGeometry(390, 1.5)).toMatchObject({ columnWidth: 237, maxScrollX: 369 });
});
