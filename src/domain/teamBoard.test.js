import { getColumnIndexAt, getEdgeScrollVelocity } from './teamBoard';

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
