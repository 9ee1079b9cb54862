import { clampNumber } from './numbers';
import { STATUSES } from './tasks';

export const EMPTY_TASK_COUNTS = { todo: 0, in_progress: 0, done: 0, assignedToMe: 0 };

export const LAST_COLUMN_INDEX = STATUSES.length - 1;

const MIN_COLUMN_WIDTH = 158;
const MAX_COLUMN_SCALE = 1.6;
const COLUMN_GAP = 8;
const BOARD_MARGIN = 16;

export const getTotalTaskCount = (counts) => counts.todo + counts.in_progress + counts.done;

/** Columns widen with the font scale, and fill a viewport in which all of them fit. */
export const getBoardGeometry = (viewportWidth, fontScale) => {
  const spacingWidth = 2 * BOARD_MARGIN + LAST_COLUMN_INDEX * COLUMN_GAP;
  const fittedWidth = (viewportWidth - spacingWidth) / STATUSES.length;
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH * clampNumber(fontScale, 1, MAX_COLUMN_SCALE),
    fittedWidth,
  );
  const maxScrollX = (columnWidth - fittedWidth) * STATUSES.length;

  return { viewportWidth, columnWidth, maxScrollX, margin: BOARD_MARGIN, gap: COLUMN_GAP };
};

/** Returns the index of the column under `contentX`; past either end, the nearest column. */
export const getColumnIndexAt = (contentX, { margin, gap, columnWidth }) => {
  'worklet';
  const index = Math.floor((contentX - margin + gap / 2) / (columnWidth + gap));
  return clampNumber(index, 0, LAST_COLUMN_INDEX);
};
