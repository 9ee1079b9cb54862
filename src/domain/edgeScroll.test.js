import { getEdgeScrollVelocity } from './edgeScroll';

test.each([
  [-30, -0.5],
  [28, -0.25],
  [195, 0],
  [362, 0.25],
  [420, 0.5],
])('position=%d in a viewport of 390 scrolls at %d points per ms', (position, expectedVelocity) => {
  expect(getEdgeScrollVelocity(position, 390)).toBe(expectedVelocity);
});
