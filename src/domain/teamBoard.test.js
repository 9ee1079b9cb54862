import { getBoardGeometry, getColumnIndexAt, getEdgeScrollVelocity } from './teamBoard';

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

test.each([
  [-30, -0.5],
  [28, -0.25],
  [195, 0],
  [362, 0.25],
  [420, 0.5],
])('pointerX=%d in a viewport of 390 scrolls at %d points per ms', (pointerX, expectedVelocity) => {
  expect(getEdgeScrollVelocity(pointerX, 390)).toBe(expectedVelocity);
});

test('columns fill a wide viewport, which then does not scroll', () => {
  expect(getBoardGeometry(768, 1)).toMatchObject({ columnWidth: 240, maxScrollX: 0 });
});

test('columns widen with the font scale', () => {
  expect(getBoardGeometry(390, 1.5)).toMatchObject({ columnWidth: 237, maxScrollX: 369 });
});
