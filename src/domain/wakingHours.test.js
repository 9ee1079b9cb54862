import { countWakingHours, isWakingHour, wrapHour } from './wakingHours';

test.each([
  [-1, 23],
  [24, 0],
  [7, 7],
])('wrapHour maps %i to %i', (hour, expectedHour) => {
  expect(wrapHour(hour)).toBe(expectedHour);
});

test.each([
  [7, 23, 16],
  [9, 2, 17],
  [8, 8, 24],
])('awake from %i to %i lasts %i hours', (wakeHour, sleepHour, expectedCount) => {
  expect(countWakingHours({ wakeHour, sleepHour })).toBe(expectedCount);
});

test('waking hours that cross midnight end before the sleep hour', () => {
  const hours = [8, 9, 23, 1, 2];

  const wakingHours = hours.filter((hour) => isWakingHour(hour, { wakeHour: 9, sleepHour: 2 }));

  expect(wakingHours).toEqual([9, 23, 1]);
});
