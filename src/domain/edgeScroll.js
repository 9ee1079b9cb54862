import { clampNumber } from './numbers';

const EDGE_SIZE = 56;
const MAX_POINTS_PER_MS = 0.5;

/**
 * Returns the scroll velocity during a drag, in points per millisecond, along one axis. It is
 * negative towards the start, and grows as `position` nears an edge of the viewport.
 */
export const getEdgeScrollVelocity = (position, viewportLength) => {
  'worklet';
  const startDepth = Math.max(EDGE_SIZE - position, 0);
  const endDepth = Math.max(position - (viewportLength - EDGE_SIZE), 0);

  return clampNumber((endDepth - startDepth) / EDGE_SIZE, -1, 1) * MAX_POINTS_PER_MS;
};
