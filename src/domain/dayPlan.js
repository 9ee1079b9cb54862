import { addMinutes, countMinutesBetween, MS_PER_MINUTE } from './dates';
import { PRIORITIES } from './tasks';
import { compareStrings } from './text';

export const BREAK_MINUTES = 5;

const GRID_MS = 5 * MS_PER_MINUTE;

const roundUpToGrid = (instant) =>
  new Date(Math.ceil(Date.parse(instant) / GRID_MS) * GRID_MS).toISOString();

const getLaterInstant = (first, second) => (first > second ? first : second);

const compareStarts = (first, second) => compareStrings(first.start, second.start);

export const compareUrgency = (first, second) =>
  PRIORITIES.indexOf(first.priority) - PRIORITIES.indexOf(second.priority) ||
  compareStrings(first.dueDate, second.dueDate);

/** Returns the parts of `range` that `busyRanges` leave free, each starting on a 5-minute mark. */
const listFreeRanges = (range, busyRanges) => {
  const boundaries = busyRanges.filter(({ start }) => start < range.end).sort(compareStarts);
  const freeRanges = [];
  let start = roundUpToGrid(range.start);

  for (const boundary of [...boundaries, { start: range.end, end: range.end }]) {
    if (start < boundary.start) freeRanges.push({ start, end: boundary.start });
    start = getLaterInstant(start, roundUpToGrid(boundary.end));
  }

  return freeRanges;
};

/** Returns the first free range of `durationMin` inside `range`, or null. */
export const findFreeSlot = ({ range, busyRanges, durationMin }) => {
  const freeRange = listFreeRanges(range, busyRanges).find(
    ({ start, end }) => countMinutesBetween(start, end) >= durationMin,
  );
  if (!freeRange) return null;

  return { start: freeRange.start, end: addMinutes(freeRange.start, durationMin) };
};

const getRequiredMinutes = (task) => task.estimateMin + BREAK_MINUTES;

/** Assigns each task to the first range with room. Returns null if a task has no room. */
const packTasks = (tasks, capacities) => {
  const remainingMinutes = [...capacities];
  const rangeIndexesByTask = new Map();

  for (const task of tasks) {
    const rangeIndex = remainingMinutes.findIndex((minutes) => minutes >= getRequiredMinutes(task));
    if (rangeIndex === -1) return null;

    remainingMinutes[rangeIndex] -= getRequiredMinutes(task);
    rangeIndexesByTask.set(task, rangeIndex);
  }

  return rangeIndexesByTask;
};

/** Prefers urgent tasks first; longest first can still fit them where that order cannot. */
const findPacking = (tasks, capacities) =>
  packTasks(tasks, capacities) ??
  packTasks(
    [...tasks].sort((first, second) => second.estimateMin - first.estimateMin),
    capacities,
  );

const buildProposals = (tasks, freeRange) => {
  let start = freeRange.start;

  return tasks.map((task) => {
    const proposal = { task, start, end: addMinutes(start, task.estimateMin) };
    start = addMinutes(proposal.end, BREAK_MINUTES);

    return proposal;
  });
};

/**
 * Fits `tasks` into the free time of `range` after `now`, by priority and then due date, with a
 * break between consecutive proposals. Returns `proposals` ({ task, start, end }) in time order,
 * and `unplacedTasks`.
 */
export const planDay = ({ tasks, busyRanges, range, now }) => {
  const futureRange = { start: getLaterInstant(range.start, now), end: range.end };
  const freeRanges = listFreeRanges(futureRange, busyRanges);
  // The last task of a range needs no break after it.
  const capacities = freeRanges.map(
    ({ start, end }) => Math.floor(countMinutesBetween(start, end)) + BREAK_MINUTES,
  );

  const placedTasks = [];
  const unplacedTasks = [];
  for (const task of [...tasks].sort(compareUrgency)) {
    const hasRoom = findPacking([...placedTasks, task], capacities) !== null;

    if (hasRoom) placedTasks.push(task);
    else unplacedTasks.push(task);
  }

  const rangeIndexesByTask = findPacking(placedTasks, capacities);
  const proposals = freeRanges.flatMap((freeRange, rangeIndex) => {
    const rangeTasks = placedTasks.filter((task) => rangeIndexesByTask.get(task) === rangeIndex);
    return buildProposals(rangeTasks, freeRange);
  });

  return { proposals, unplacedTasks };
};
