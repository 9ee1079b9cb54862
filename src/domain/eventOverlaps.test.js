import { buildOverlapPreview, listOverlaps } from './eventOverlaps';

const buildTimes = (start, end) => ({
  start: `2027-01-12T${start}:00.000Z`,
  end: `2027-01-12T${end}:00.000Z`,
});

test('listOverlaps counts shared minutes and ignores an item that only touches', () => {
  const overlappingItem = buildTimes('11:30', '12:30');
  const items = [buildTimes('10:00', '11:00'), overlappingItem];

  expect(listOverlaps(buildTimes('11:00', '12:00'), items)).toEqual([
    { item: overlappingItem, overlapMin: 30 },
  ]);
});

test.each([
  [660, 720, { startMinute: 600, endMinute: 840 }],
  [0, 30, { startMinute: 0, endMinute: 240 }],
  [1380, 1500, { startMinute: 1200, endMinute: 1440 }],
  [540, 5000, { startMinute: 0, endMinute: 1440 }],
])('the preview of minutes %i to %i stays inside the day', (startMinute, endMinute, expected) => {
  expect(buildOverlapPreview({ startMinute, endMinute }, []).range).toEqual(expected);
});
