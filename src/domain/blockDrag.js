import { MINUTES_PER_DAY } from './dates';
import { getEdgeScrollVelocity } from './edgeScroll';
import { clampNumber } from './numbers';
import { LIMITS } from '../constants/limits';

export const SNAP_MINUTES = 15;

/** Offsets below this leave a block unchanged, so that lifting it does not snap it to the grid. */
const MIN_OFFSET_MINUTES = 4;
const MIN_DURATION_MINUTES = LIMITS.minBlockMinutes;

const MIN_EDGE_TRANSLATION = 8;

const snapMinute = (minute, minMinute, maxMinute) => {
  'worklet';
  const snappedMinute = Math.round(minute / SNAP_MINUTES) * SNAP_MINUTES;

  return clampNumber(snappedMinute, minMinute, maxMinute);
};

const getMovedRange = ({ startMinute, endMinute }, offsetMinutes) => {
  'worklet';
  const durationMin = endMinute - startMinute;
  // A block that began on an earlier day can move up for as long as its end stays on this day.
  const minMinute = startMinute < 0 ? SNAP_MINUTES - durationMin : 0;
  const minute = snapMinute(startMinute + offsetMinutes, minMinute, MINUTES_PER_DAY - SNAP_MINUTES);

  return { startMinute: minute, endMinute: minute + durationMin };
};

const getResizedRange = ({ startMinute, endMinute }, offsetMinutes) => {
  'worklet';
  const minMinute = Math.max(startMinute, 0) + MIN_DURATION_MINUTES;

  return {
    startMinute,
    endMinute: snapMinute(endMinute + offsetMinutes, minMinute, Infinity),
  };
};

/** Returns `range` after a drag by `offsetMinutes`. `mode` is 'move' or 'resize'. */
export const getDraggedRange = (range, mode, offsetMinutes) => {
  'worklet';
  if (Math.abs(offsetMinutes) < MIN_OFFSET_MINUTES) return range;

  return mode === 'move'
    ? getMovedRange(range, offsetMinutes)
    : getResizedRange(range, offsetMinutes);
};

/**
 * Returns the scroll speed, in points a millisecond, for a pointer at `y` in a viewport of `height`.
 * The pointer must have moved towards the edge, so that a lift near one does not scroll.
 */
export const getEdgeScrollSpeed = ({ y, translationY, height }) => {
  'worklet';
  if (Math.abs(translationY) < MIN_EDGE_TRANSLATION) return 0;

  const velocity = getEdgeScrollVelocity(y, height);
  return Math.sign(velocity) === Math.sign(translationY) ? velocity : 0;
};
