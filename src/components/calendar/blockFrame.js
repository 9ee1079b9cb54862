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
    borderRadius: height < SIZES.chip ? RADII.iconBox : RADII.timeBlock,
  };
};

/** Returns the height of the row that holds a block's text. */
export const getContentHeight = (frame) => Math.min(frame.height, MAX_CENTRED_HEIGHT);

/** Extends a short block to the height of a touch target. */
export const getBlockHitSlop = (frame) => {
  const inset = Math.max((SIZES.touchTarget - frame.height) / 2, 0);

  return { top: inset, bottom: inset };
};
