import { countMinutesBetween, MINUTES_PER_DAY, MINUTES_PER_HOUR } from './dates';
import { clampNumber } from './numbers';
import { layOutBlocks } from './timelineLayout';

export const PREVIEW_TICK_COUNT = 5;

const MAX_PREVIEW_LANE_COUNT = 3;

const countSharedMinutes = (first, second) => {
  const start = first.start > second.start ? first.start : second.start;
  const end = first.end < second.end ? first.end : second.end;

  return Math.round(countMinutesBetween(start, end));
};

/** Returns `{ item, overlapMin }` for each of `items` that shares time with `times`, longest first. */
export const listOverlaps = (times, items) =>
  items
    .map((item) => ({ item, overlapMin: countSharedMinutes(times, item) }))
    .filter(({ overlapMin }) => overlapMin > 0)
    .sort((first, second) => second.overlapMin - first.overlapMin);

/** Returns the whole hours around `segment`, in a length that the ticks divide evenly. */
const getPreviewRange = (segment) => {
  const firstHour = Math.floor(segment.startMinute / MINUTES_PER_HOUR) - 1;
  const lastHour = Math.ceil(segment.endMinute / MINUTES_PER_HOUR);
  const intervalCount = PREVIEW_TICK_COUNT - 1;
  const hourCount = Math.ceil((lastHour - firstHour) / intervalCount) * intervalCount;
  const lengthMin = Math.min(hourCount * MINUTES_PER_HOUR, MINUTES_PER_DAY);
  const startMinute = clampNumber(firstHour * MINUTES_PER_HOUR, 0, MINUTES_PER_DAY - lengthMin);

  return { startMinute, endMinute: startMinute + lengthMin };
};

/** Lays out `draftSegment` among the day's `segments` on a horizontal strip of a few hours. */
export const buildOverlapPreview = (draftSegment, segments) => {
  const range = getPreviewRange(draftSegment);
  const nearbySegments = segments.filter(
    ({ startMinute, endMinute }) => startMinute < range.endMinute && endMinute > range.startMinute,
  );

  const bars = layOutBlocks([{ ...draftSegment, isDraft: true }, ...nearbySegments])
    .map((bar) => ({ ...bar, laneIndex: Math.min(bar.columnIndex, MAX_PREVIEW_LANE_COUNT - 1) }))
    .filter((bar) => bar.isDraft || bar.laneIndex === bar.columnIndex);
  const laneCount = Math.max(...bars.map((bar) => bar.laneIndex)) + 1;

  return { range, bars, laneCount };
};
