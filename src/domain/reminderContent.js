import { toLocalDate } from './dates';
import { toAllDayDate } from './eventTimes';
import { createFormatters } from './formatters';
import { groupItems } from './objects';

const TODAY_ROUTE = { name: 'Today' };

export const getTaskRoute = ({ id, teamId }) => ({
  name: teamId ? 'TaskDetail' : 'TaskEditor',
  params: { taskId: id },
});

const describeTimeRange = (start, end, { t, formatters, timezone }) =>
  t('reminders.timed', {
    day: formatters.formatRelativeDate(toLocalDate(start, timezone)),
    time: formatters.formatTimeRange(start, end),
  });

const describeOccurrence = ({ allDay, start, end }, context) => {
  if (!allDay) return describeTimeRange(start, end, context);

  const day = context.formatters.formatRelativeDate(toAllDayDate(start));
  return context.t('reminders.allDay', { day });
};

const CONTENT_BUILDERS = {
  focus: (session, { t, formatters }) => ({
    title: t('reminders.focus.title'),
    body: t('reminders.focus.body', { duration: formatters.formatDuration(session.plannedMin) }),
    route: TODAY_ROUTE,
  }),
  water: (user, { t }) => ({
    title: t('reminders.water.title'),
    body: t('reminders.water.body', { goal: user.waterGoalMl }),
    route: TODAY_ROUTE,
  }),
  event: (occurrence, context) => ({
    title: occurrence.title,
    body: describeOccurrence(occurrence, context),
    route: {
      name: 'EventEditor',
      params: { eventId: occurrence.eventId, occurrenceStart: occurrence.originalStart },
    },
  }),
  task: (task, context) => ({
    title: task.title,
    body: describeTimeRange(task.blockStart, task.blockEnd, context),
    route: getTaskRoute(task),
  }),
  habit: (habit, { t }) => ({
    title: habit.title,
    body: t('reminders.habit.body'),
    route: { name: 'HabitDetail', params: { habitId: habit.id } },
  }),
};

/** `options` is that of `createFormatters`. "Today" in a text means the day on which it fires. */
export const buildNotifications = (reminders, options) => {
  const remindersByDate = groupItems(reminders, ({ fireAt }) =>
    toLocalDate(fireAt, options.timezone),
  );

  return [...remindersByDate].flatMap(([today, remindersOfDate]) => {
    const context = { ...options, formatters: createFormatters({ ...options, today }) };

    return remindersOfDate.map(({ subject, ...reminder }) => ({
      ...reminder,
      ...CONTENT_BUILDERS[reminder.kind](subject, context),
    }));
  });
};
