import { getDraggedRange } from './blockDrag';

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
