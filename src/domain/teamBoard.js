import { STATUSES } from './tasks';

export const EMPTY_TASK_COUNTS = { todo: 0, in_progress: 0, done: 0, assignedToMe: 0 };

const LAST_COLUMN_INDEX = STATUSES.length - 1;
const EDGE_WIDTH = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.5;

export const getTotalTaskCount = (counts) => counts.todo + counts.in_progress + counts.done;

/** Returns the index of the column under `contentX`; past either end, the nearest column. */
export const getColumnIndexAt = (contentX, { margin, gap, columnWidth }) => {
  'worklet';
  const index = Math.floor((contentX - margin + gap / 2) / (columnWidth + gap));
  return Math.min(Math.max(index, 0), LAST_COLUMN_INDEX);
};

/** Returns points per millisecond, negative to the left, growing as `pointerX` nears an edge. */
export const getEdgeScrollVelocity = (pointerX, viewportWidth) => {
  'worklet';
  const leftDepth = Math.max(EDGE_WIDTH - pointerX, 0);
  const rightDepth = Math.max(pointerX - (viewportWidth - EDGE_WIDTH), 0);
  const depthFraction = Math.min(Math.max((rightDepth - leftDepth) / EDGE_WIDTH, -1), 1);

  return depthFraction * MAX_SCROLL_POINTS_PER_MS;
};
