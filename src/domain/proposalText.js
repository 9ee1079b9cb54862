/** The text of a proposal card. `context` holds `t`, `timezone` and the formatters. */
import { addMilliseconds, toLocalDate } from './dates';
import { getStartDate, toAllDayDate } from './eventTimes';
import { parseRule } from './recurrencePattern';
import { describePattern } from './recurrenceText';
import { describeReminder } from './reminderText';

const describeTimeSpan = ({ start, end }, context) => {
  const { t, timezone, formatDate, formatTime, formatTimeRange } = context;
  if (start === end) return formatTime(start);

  // `end` is exclusive, so a span that ends at midnight stays within its day.
  const lastDate = toLocalDate(addMilliseconds(end, -1), timezone);
  if (lastDate === toLocalDate(start, timezone)) return formatTimeRange(start, end);

  return t('assistant.proposal.timeUntil', {
    startTime: formatTime(start),
    endDate: formatDate(toLocalDate(end, timezone), 'full'),
    endTime: formatTime(end),
  });
};

const describeAllDaySpan = ({ start, end }, { t, formatDate }) => {
  if (start === end) return t('calendar.allDay');
  return t('assistant.proposal.allDayUntil', { date: formatDate(toAllDayDate(end), 'full') });
};

const describeBlock = ({ blockStart, blockEnd }, context) =>
  blockStart && describeTimeSpan({ start: blockStart, end: blockEnd }, context);

const describePriority = ({ priority }, { t }) =>
  priority && t(`assistant.proposal.priorities.${priority}`);

const describeRecurrence = ({ recurrenceRule }, date, context) =>
  recurrenceRule && describePattern(parseRule(recurrenceRule, date), context);

const describeReminderLine = ({ reminderMin, allDay = false }, context) => {
  if (reminderMin === null) return null;

  const reminder = describeReminder({ offset: reminderMin, isAllDay: allDay }, context);
  return context.t('assistant.proposal.reminder', { reminder });
};

const getTaskDate = ({ blockStart, dueDate = null }, { timezone }) =>
  blockStart ? toLocalDate(blockStart, timezone) : dueDate;

const describeEvent = (event, context) => {
  const date = getStartDate(event, context.timezone);
  const describeSpan = event.allDay ? describeAllDaySpan : describeTimeSpan;

  const lines = [
    context.formatDate(date, 'full'),
    describeSpan(event, context),
    describeRecurrence(event, date, context),
    describeReminderLine(event, context),
  ];
  return { date, lines };
};

const describeTask = (task, context) => {
  const { t, formatDate, formatDuration } = context;
  const date = getTaskDate(task, context);
  const estimate = t('assistant.proposal.estimate', { duration: formatDuration(task.estimateMin) });

  const lines = [
    date ? formatDate(date, 'full') : t('assistant.proposal.noDueDate'),
    describeBlock(task, context) ?? estimate,
    task.priority !== 'medium' && describePriority(task, context),
    describeRecurrence(task, date, context),
    describeReminderLine(task, context),
  ];
  return { date, lines };
};

const describeTaskUpdate = ({ changes }, context) => {
  const { t, formatDate } = context;
  const date = getTaskDate(changes, context);

  const lines = [
    changes.status && t(`assistant.proposal.statuses.${changes.status}`),
    date && t('assistant.proposal.moveTo', { date: formatDate(date, 'full') }),
    describeBlock(changes, context),
    describePriority(changes, context),
  ];
  return { date, lines };
};

const DESCRIBERS = {
  create_event: describeEvent,
  create_task: describeTask,
  update_task: describeTaskUpdate,
};

/** Returns the `date` of an action (null if it has none) and the `lines` under its title. */
export const describeProposal = ({ type, payload }, context) => {
  const { date, lines } = DESCRIBERS[type](payload, context);
  return { date, lines: lines.filter(Boolean) };
};
