import { getDraggedRange, getEdgeScrollSpeed } from './blockDrag';

const RANGE = { startMinute: 840, endMinute: 900 };

test('a move snaps to 15 minutes and keeps the duration', () => {
  expect(getDraggedRange(RANGE, 'move', 52)).toEqual({ startMinute: 885, endMinute: 945 });
});

test('a lift without movement keeps a time that is off the grid', () => {
  const range = { startMinute: 847, endMinute: 900 };

  expect(getDraggedRange(range, 'move', 2)).toEqual(range);
});

test.each([
  [-2000, 0],
  [2000, 1425],
])('a move by %i minutes keeps the start inside the day', (offsetMinutes, expectedMinute) => {
  expect(getDraggedRange(RANGE, 'move', offsetMinutes).startMinute).toBe(expectedMinute);
});

test('a block that began the day before moves as a whole', () => {
  expect(getDraggedRange({ startMinute: -60, endMinute: 120 }, 'move', -30)).toEqual({
    startMinute: -90,
    endMinute: 90,
  });
});

test('a resize snaps the end and keeps the start', () => {
  expect(getDraggedRange(RANGE, 'resize', 28)).toEqual({ startMinute: 840, endMinute: 930 });
});

test('a resize leaves at least 5 minutes', () => {
  expect(getDraggedRange(RANGE, 'resize', -300)).toEqual({ startMinute: 840, endMinute: 845 });
});

test.each([
  ['up at the top edge', { y: 10, translationY: -200 }, -1],
  ['down at the bottom edge', { y: 490, translationY: 200 }, 1],
  ['nowhere in the middle', { y: 250, translationY: 100 }, 0],
  ['nowhere on a lift at an edge', { y: 10, translationY: 0 }, 0],
])('the timeline scrolls %s', (_, pointer, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed({ ...pointer, height: 500 }))).toBe(expectedSign);
});
