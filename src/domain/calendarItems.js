import {
  addMinutes,
  countDaysBetween,
  countMinutesBetween,
  getDayRange,
  MINUTES_PER_DAY,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
} from './dates';
import { compareUrgency } from './dayPlan';
import { compareByStart } from './eventOccurrences';
import { overlapsRange, toAllDayDate } from './eventTimes';
import { isTaskDone } from './tasks';

// A calendar item is `{ type, key, title, start, end }`: an event occurrence, or a `task` with
// its time block ('task') or with a block that Plan my day suggests ('proposal').

const toEventItem = (occurrence) => ({ ...occurrence, type: 'event' });

const toTaskItem = (task) => ({
  type: 'task',
  key: task.id,
  title: task.title,
  start: task.blockStart,
  end: task.blockEnd,
  task,
});

export const toProposalItem = ({ task, start, end }) => ({
  ...toTaskItem(task),
  type: 'proposal',
  key: `proposal:${task.id}`,
  start,
  end,
});

/** Returns `item` with `mapTask(task)` in place of its task, if it has one. */
export const mapItemTask = (item, mapTask) =>
  item.task ? { ...item, task: mapTask(item.task) } : item;

/** An unfinished task counts as unscheduled once its block has passed. */
export const isUnscheduled = (task, now) =>
  !isTaskDone(task) && (!task.blockEnd || task.blockEnd <= now);

/** Returns the wall-clock minute of `instant` on `date`; outside 0 to 1439 on another date. */
export const toTimelineMinute = (instant, date, timezone) =>
  countDaysBetween(date, toLocalDate(instant, timezone)) * MINUTES_PER_DAY +
  toMinuteOfDay(instant, timezone);

/** Returns `item` with the `startMinute` and `endMinute` at which it lies on `date`. */
export const toDaySegment = (item, date, timezone) => {
  const startMinute = toTimelineMinute(item.start, date, timezone);
  const endMinute = toTimelineMinute(item.end, date, timezone);

  // In the repeated hour of a DST change, the end can read earlier than the start.
  return { ...item, startMinute, endMinute: Math.max(endMinute, startMinute) };
};

/** Groups one day's `occurrences` and `tasks` (due that day, or with a block on it) for display. */
export const buildDaySchedule = ({ occurrences, tasks, date, timezone }) => {
  const dayRange = getDayRange(date, timezone);
  const eventItems = occurrences.map(toEventItem);
  const sortedTasks = [...tasks].sort(compareUrgency);
  const taskItems = sortedTasks.map(toTaskItem);
  const hasBlockOnDay = (item) => Boolean(item.start) && overlapsRange(item, dayRange);

  return {
    date,
    allDayItems: eventItems.filter((item) => item.allDay),
    segments: [...eventItems.filter((item) => !item.allDay), ...taskItems.filter(hasBlockOnDay)]
      .sort(compareByStart)
      .map((item) => toDaySegment(item, date, timezone)),
    untimedItems: taskItems.filter((item) => !hasBlockOnDay(item)),
    dueTasks: sortedTasks.filter((task) => task.dueDate === date),
  };
};

/** Returns the `{ start, end }` of `segment` once it has been dragged to `range` on `date`. */
export const getDroppedTimes = ({ segment, range, date, timezone }) => {
  if (range.startMinute === segment.startMinute) {
    const end = toInstant(date, range.endMinute, timezone);
    // In the repeated hour of a DST change, the wall-clock end can resolve to before the start.
    const elapsedEnd = addMinutes(segment.start, range.endMinute - range.startMinute);

    return { start: segment.start, end: end > segment.start ? end : elapsedEnd };
  }

  const start = toInstant(date, range.startMinute, timezone);

  return { start, end: addMinutes(start, countMinutesBetween(segment.start, segment.end)) };
};

const occursOnDay = (occurrence, dayRange) =>
  occurrence.allDay
    ? toAllDayDate(occurrence.start) <= dayRange.date &&
      dayRange.date <= toAllDayDate(occurrence.end)
    : overlapsRange(occurrence, dayRange);

export const listEventDates = (occurrences, dayRanges) =>
  dayRanges
    .filter((dayRange) => occurrences.some((occurrence) => occursOnDay(occurrence, dayRange)))
    .map(({ date }) => date);
