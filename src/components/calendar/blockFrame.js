import { RADII, SIZES } from '../../constants/theme';
import {
  BLOCK_GAP,
  BLOCK_LEFT,
  BLOCK_RIGHT,
  getMinuteOffset,
  POINTS_PER_MINUTE,
} from '../../constants/timeline';

/** Keeps consecutive blocks apart. */
const VERTICAL_INSET = 1;

/** Taller blocks show their text at the top, where the block starts. */
const MAX_CENTRED_HEIGHT = 58;

const NARROW_WIDTH = 110;

export const getVerticalFrame = ({ topMinute, bottomMinute }) => {
  'worklet';
  return {
    top: getMinuteOffset(topMinute) + VERTICAL_INSET,
    height: (bottomMinute - topMinute) * POINTS_PER_MINUTE - 2 * VERTICAL_INSET,
  };
};

/** Returns the style that positions a laid-out `block` on a timeline of `timelineWidth`. */
export const getBlockFrame = (block, timelineWidth) => {
  const columnWidth = (timelineWidth - BLOCK_LEFT - BLOCK_RIGHT + BLOCK_GAP) / block.columnCount;
  const { top, height } = getVerticalFrame(block);

  return {
    position: 'absolute',
    top,
    height,
    left: BLOCK_LEFT + block.columnIndex * columnWidth,
    width: columnWidth - BLOCK_GAP,
    borderRadius: Math.min(height / 3, RADII.timeBlock),
  };
};

/** Returns the height of the row that holds a block's text. */
export const getContentHeight = (frame) => Math.min(frame.height, MAX_CENTRED_HEIGHT);

/** A narrow block drops its decoration, to give its width to the title. */
export const isNarrowFrame = (frame) => frame.width < NARROW_WIDTH;

/** Returns the width of the checkbox area before a task's title. */
export const getLeadingWidth = (frame) => (isNarrowFrame(frame) ? 22 : 36);

/**
 * Extends a short block to the height of a touch target. It extends only downwards, where the
 * next block is drawn over it, so that it never takes a tap that was meant for a neighbour.
 */
export const getBlockHitSlop = (frame) => ({
  bottom: Math.max(SIZES.touchTarget - frame.height, 0),
});
