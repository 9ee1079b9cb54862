import { MINUTES_PER_DAY } from './dates';
import { clampNumber } from './numbers';

/** Blocks shorter than this are drawn at this length, so that their title stays readable. */
export const MIN_DRAWN_MINUTES = 20;

const MAX_RAISE_MINUTES = 10;

/** Clips a segment to the day and extends it to the minimum drawn length. */
export const getDrawnRange = ({ startMinute, endMinute }) => {
  'worklet';
  const topMinute = clampNumber(startMinute, 0, MINUTES_PER_DAY - MIN_DRAWN_MINUTES);
  const bottomMinute = clampNumber(endMinute, topMinute + MIN_DRAWN_MINUTES, MINUTES_PER_DAY);

  return { topMinute, bottomMinute };
};

const intersectsRange = (first, second) =>
  first.topMinute < second.bottomMinute && second.topMinute < first.bottomMinute;

/** Draws a short block slightly early if that keeps its extra length off the next block. */
const raiseShortBlock = (block, _index, blocks) => {
  const otherBlocks = blocks.filter((other) => other !== block);
  const nextBlock = otherBlocks.find((other) => intersectsRange(block, other));
  if (!nextBlock || nextBlock.topMinute < block.endMinute) return block;

  const topMinute = nextBlock.topMinute - MIN_DRAWN_MINUTES;
  const raisedBlock = { ...block, topMinute, bottomMinute: nextBlock.topMinute };
  const isTooEarly = topMinute < Math.max(block.topMinute - MAX_RAISE_MINUTES, 0);
  const isBlocked = otherBlocks.some((other) => intersectsRange(raisedBlock, other));

  return isTooEarly || isBlocked ? block : raisedBlock;
};

const compareDrawnRanges = (first, second) =>
  first.topMinute - second.topMinute || second.bottomMinute - first.bottomMinute;

/** Splits sorted `blocks` into groups that are connected by overlap. */
const groupOverlappingBlocks = (blocks) => {
  const groups = [];
  let groupBottomMinute = -Infinity;

  for (const block of blocks) {
    if (block.topMinute >= groupBottomMinute) groups.push([]);
    groups.at(-1).push(block);
    groupBottomMinute = Math.max(groupBottomMinute, block.bottomMinute);
  }

  return groups;
};

const assignColumns = (group) => {
  const columnBottomMinutes = [];

  const blocks = group.map((block) => {
    const freeIndex = columnBottomMinutes.findIndex((minute) => minute <= block.topMinute);
    const columnIndex = freeIndex === -1 ? columnBottomMinutes.length : freeIndex;
    columnBottomMinutes[columnIndex] = block.bottomMinute;

    return { ...block, columnIndex };
  });

  return blocks.map((block) => ({ ...block, columnCount: columnBottomMinutes.length }));
};

/**
 * Positions `segments` ({ startMinute, endMinute }) on a 24-hour timeline. Each result gains
 * `topMinute`, `bottomMinute`, `columnIndex` and `columnCount`; no two results intersect.
 */
export const layOutBlocks = (segments) => {
  const blocks = segments
    .map((segment) => ({ ...segment, ...getDrawnRange(segment) }))
    .sort(compareDrawnRanges)
    .map(raiseShortBlock)
    .sort(compareDrawnRanges);

  return groupOverlappingBlocks(blocks).flatMap(assignColumns);
};
