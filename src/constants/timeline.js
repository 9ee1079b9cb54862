/** Geometry of the day timeline, in points. */
export const POINTS_PER_MINUTE = 1;
const TIMELINE_TOP_PADDING = 14;
export const BLOCK_LEFT = 62;
export const BLOCK_RIGHT = 14;
export const BLOCK_GAP = 4;

/** Text on the timeline sits in boxes whose height is a duration, so it can grow only a little. */
export const TIMELINE_MAX_FONT_SCALE = 1.15;

export const getMinuteOffset = (minute) => {
  'worklet';
  return TIMELINE_TOP_PADDING + minute * POINTS_PER_MINUTE;
};
