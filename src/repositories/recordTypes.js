import { normalizeSearchText } from '../domain/text';

const RECURRENCE_DEFAULTS = { recurrenceRule: null, recurrenceTimezone: null };
const RECURRENCE_FIELDS = Object.keys(RECURRENCE_DEFAULTS);
const EVENT_DEFAULTS = { allDay: false, reminderMin: null, notes: null };
const EVENT_TIME_FIELDS = ['start', 'end', 'allDay'];

/**
 * How each synced type is stored and pushed.
 *
 * - `required` and `defaults` together list the fields that a client may write.
 * - `fieldGroups` lists dependent fields, which one change always carries together.
 * - `predictServerFields` returns the server-owned fields of a new record until it syncs.
 */
export const RECORD_TYPES = {
  user: {
    table: 'user',
    required: [
      'displayName',
      'waterGoalMl',
      'waterReminderMin',
      'focusMin',
      'wakeHour',
      'sleepHour',
      'timezone',
      'onboardedAt',
    ],
  },
  task: {
    table: 'task',
    required: ['title'],
    defaults: {
      notes: null,
      priority: 'medium',
      status: 'todo',
      completedAt: null,
      dueDate: null,
      blockStart: null,
      blockEnd: null,
      tags: [],
      reminderMin: null,
      estimateMin: 30,
      teamId: null,
      assigneeId: null,
      responsibilityRole: null,
      previousTaskId: null,
      ...RECURRENCE_DEFAULTS,
    },
    fieldGroups: [
      ['blockStart', 'blockEnd'],
      ['status', 'completedAt'],
      ['teamId', 'assigneeId', 'responsibilityRole'],
      RECURRENCE_FIELDS,
    ],
    predictServerFields: (userId) => ({ ownerId: userId, assignedById: null, assignedAt: null }),
    getSearchText: ({ title, notes, tags }) =>
      normalizeSearchText([title, notes ?? '', ...tags.map((tag) => `#${tag}`)].join('\n')),
  },
  subtask: {
    table: 'subtask',
    required: ['taskId', 'title', 'position'],
    defaults: { isDone: false },
  },
  taskComment: {
    table: 'task_comment',
    required: ['taskId', 'text'],
    predictServerFields: (userId) => ({ authorId: userId }),
  },
  event: {
    table: 'event',
    required: ['title', 'start', 'end'],
    defaults: { ...EVENT_DEFAULTS, ...RECURRENCE_DEFAULTS },
    fieldGroups: [EVENT_TIME_FIELDS, RECURRENCE_FIELDS],
    predictServerFields: (userId) => ({ ownerId: userId, source: 'manual' }),
  },
  eventException: {
    table: 'event_exception',
    required: ['eventId', 'originalStart', 'title', 'start', 'end'],
    defaults: { ...EVENT_DEFAULTS, isCancelled: false },
    fieldGroups: [EVENT_TIME_FIELDS],
  },
  waterLog: {
    table: 'water_log',
    required: ['amountMl', 'loggedAt'],
    predictServerFields: (userId) => ({ userId }),
  },
  focusSession: {
    table: 'focus_session',
    required: ['plannedMin', 'startedAt', 'state'],
    defaults: { taskId: null, actualSec: 0, pausedAt: null, pausedSec: 0 },
    fieldGroups: [['state', 'startedAt', 'pausedAt', 'pausedSec', 'actualSec']],
    predictServerFields: (userId) => ({ userId }),
  },
  category: {
    table: 'category',
    required: ['name', 'colour'],
    predictServerFields: (userId) => ({ userId }),
  },
  goal: {
    table: 'goal',
    required: ['title', 'target'],
    defaults: { categoryId: null, current: 0, unit: '', deadline: null },
    fieldGroups: [['target', 'current']],
    predictServerFields: (userId) => ({ userId }),
  },
  habit: {
    table: 'habit',
    required: ['title', 'daysOfWeek', 'scheduleHistory'],
    defaults: {
      categoryId: null,
      reminderTime: null,
      currentStreak: 0,
      bestStreak: 0,
      streakExpiryDate: null,
    },
    fieldGroups: [
      ['daysOfWeek', 'scheduleHistory'],
      ['currentStreak', 'bestStreak', 'streakExpiryDate'],
    ],
    predictServerFields: (userId) => ({ userId }),
  },
  habitCheck: {
    table: 'habit_check',
    required: ['habitId', 'date'],
    defaults: { isSkipped: false },
  },
  team: { table: 'team' },
  teamMember: { table: 'team_member' },
  subscription: { table: 'subscription' },
  chatMessage: { table: 'chat_message' },
};

export const isKnownRecordType = (type) => Object.hasOwn(RECORD_TYPES, type);

export const listWritableFields = (type) => {
  const { required = [], defaults = {} } = RECORD_TYPES[type];
  return [...required, ...Object.keys(defaults)];
};

/** Returns `fieldNames` with the other members of their dependent-field groups. */
export const addDependentFields = (type, fieldNames) => {
  const { fieldGroups = [] } = RECORD_TYPES[type];
  const affectedGroups = fieldGroups.filter((group) =>
    group.some((name) => fieldNames.includes(name)),
  );
  return [...new Set([...fieldNames, ...affectedGroups.flat()])];
};
