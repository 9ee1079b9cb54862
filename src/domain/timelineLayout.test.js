import fc from 'fast-check';

import { MINUTES_PER_DAY } from './dates';
import { layOutBlocks, MIN_DRAWN_MINUTES } from './timelineLayout';

const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 500 };

const segmentsArbitrary = fc.array(
  fc
    .record({
      startMinute: fc.integer({ min: -300, max: MINUTES_PER_DAY - 1 }),
      durationMin: fc.oneof(fc.nat(30), fc.nat(600)),
    })
    .map(({ startMinute, durationMin }) => ({ startMinute, endMinute: startMinute + durationMin })),
  { maxLength: 40, size: 'max' },
);

const intersectsVertically = (first, second) =>
  first.topMinute < second.bottomMinute && second.topMinute < first.bottomMinute;

// Cross-multiplied, to compare the column fractions without rounding.
const isLeftOf = (first, second) =>
  (first.columnIndex + 1) * second.columnCount <= second.columnIndex * first.columnCount;

const coversBlock = (first, second) =>
  intersectsVertically(first, second) && !isLeftOf(first, second) && !isLeftOf(second, first);

test('laid-out blocks never cover each other', () => {
  const property = fc.property(segmentsArbitrary, (segments) => {
    const blocks = layOutBlocks(segments);
    const coveringBlocks = blocks.filter((block, index) =>
      blocks.slice(index + 1).some((other) => coversBlock(block, other)),
    );

    expect(blocks).toHaveLength(segments.length);
    expect(coveringBlocks).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('every block is drawn inside the day at a readable length', () => {
  const property = fc.property(segmentsArbitrary, (segments) =>
    layOutBlocks(segments).every(
      ({ topMinute, bottomMinute }) =>
        topMinute >= 0 &&
        bottomMinute <= MINUTES_PER_DAY &&
        bottomMinute - topMinute >= MIN_DRAWN_MINUTES,
    ),
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('overlapping blocks share the width equally', () => {
  const blocks = layOutBlocks([
    { startMinute: 660, endMinute: 720 },
    { startMinute: 690, endMinute: 750 },
  ]);

  expect(blocks).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
  ]);
});

test('consecutive blocks keep the full width', () => {
  const blocks = layOutBlocks([
    { startMinute: 600, endMinute: 660 },
    { startMinute: 660, endMinute: 720 },
  ]);

  expect(blocks).toMatchObject([{ columnCount: 1 }, { columnCount: 1 }]);
});

test('a short block just before another is drawn early and keeps the full width', () => {
  const blocks = layOutBlocks([
    { startMinute: 585, endMinute: 600 },
    { startMinute: 600, endMinute: 660 },
  ]);

  expect(blocks).toMatchObject([{ topMinute: 580, columnCount: 1 }, { columnCount: 1 }]);
});

test('zero-length blocks at the same minute sit side by side', () => {
  const segment = { startMinute: 600, endMinute: 600 };

  expect(layOutBlocks([segment, segment])).toMatchObject([{ columnIndex: 0 }, { columnIndex: 1 }]);
});
