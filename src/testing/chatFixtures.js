import { randomUUID } from 'node:crypto';

import { buildServerRecord, insertServerRecord, TEST_USER_ID } from './testDatabase';

const NO_REMINDER_OR_RECURRENCE = {
  reminderMin: null,
  recurrenceRule: null,
  recurrenceTimezone: null,
};

const buildAction = (type, payload) => ({ id: randomUUID(), type, payload, state: 'pending' });

export const buildEventAction = (fields) =>
  buildAction('create_event', {
    title: 'Lunch with Priya',
    start: '2027-01-13T13:00:00.000Z',
    end: '2027-01-13T14:00:00.000Z',
    allDay: false,
    ...NO_REMINDER_OR_RECURRENCE,
    ...fields,
  });

export const buildTaskAction = (fields) =>
  buildAction('create_task', {
    title: 'Call the bank',
    priority: 'medium',
    dueDate: null,
    blockStart: null,
    blockEnd: null,
    estimateMin: 30,
    ...NO_REMINDER_OR_RECURRENCE,
    ...fields,
  });

export const buildUpdateAction = (task, changes) =>
  buildAction('update_task', { taskId: task.id, title: task.title, changes });

export const buildChatMessage = (fields) =>
  buildServerRecord({
    role: 'assistant',
    text: 'Shall I add it?',
    actions: [],
    link: null,
    suggestions: [],
    ...fields,
  });

export const insertChatMessage = (database, fields) =>
  insertServerRecord(database, 'chatMessage', buildChatMessage(fields));

export const buildSubscription = (fields) =>
  buildServerRecord({
    id: TEST_USER_ID,
    plan: 'annual',
    status: 'active',
    periodEnd: '2027-03-01T12:00:00.000Z',
    premiumUntil: '2027-03-01T12:00:00.000Z',
    ...fields,
  });

export const insertSubscription = (database, fields) =>
  insertServerRecord(database, 'subscription', buildSubscription(fields));
