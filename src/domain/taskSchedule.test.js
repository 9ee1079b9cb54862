import { getTimeContext } from './dates';
import {
  addBlock,
  changeBlockEnd,
  changeBlockStart,
  changeDueDate,
  changeRecurrence,
} from './taskSchedule';

const CONTEXT = getTimeContext('2027-01-12T09:41:00.000Z', 'UTC');
const VALUES = {
  dueDate: '2027-01-12',
  blockStart: '2027-01-12T22:00:00.000Z',
  blockEnd: '2027-01-12T23:00:00.000Z',
  recurrenceRule: 'FREQ=WEEKLY;BYDAY=TU',
};

test('a new block starts at the next half hour, lasts the estimate and fills the due date', () => {
  expect(addBlock({ dueDate: null, estimateMin: 45 }, CONTEXT)).toEqual({
    dueDate: '2027-01-12',
    blockStart: '2027-01-12T10:00:00.000Z',
    blockEnd: '2027-01-12T10:45:00.000Z',
  });
});

test('a new block of a later task starts at 09:00 on its due date', () => {
  expect(addBlock({ dueDate: '2027-01-20', estimateMin: 30 }, CONTEXT)).toMatchObject({
    blockStart: '2027-01-20T09:00:00.000Z',
  });
});

test('moving the start keeps the duration', () => {
  expect(changeBlockStart(VALUES, 23 * 60 + 30, CONTEXT)).toEqual({
    blockStart: '2027-01-12T23:30:00.000Z',
    blockEnd: '2027-01-13T00:30:00.000Z',
  });
});

test('an end before the start crosses midnight', () => {
  expect(changeBlockEnd(VALUES, 60, CONTEXT)).toEqual({ blockEnd: '2027-01-13T01:00:00.000Z' });
});

test('an end equal to the start does not become a block of 24 hours', () => {
  expect(changeBlockEnd(VALUES, 22 * 60, CONTEXT)).toEqual({ blockEnd: VALUES.blockStart });
});

test('a new due date takes the block and the weekday of the rule along', () => {
  expect(changeDueDate(VALUES, '2027-01-14', CONTEXT)).toMatchObject({
    blockStart: '2027-01-14T22:00:00.000Z',
    recurrenceRule: 'FREQ=WEEKLY;BYDAY=TH',
  });
});

test('removing the due date removes the block, its reminder and the rule', () => {
  expect(changeDueDate(VALUES, null, CONTEXT)).toMatchObject({
    blockStart: null,
    reminderMin: null,
    recurrenceRule: null,
  });
});

test('a rule fills an empty due date and stores the timezone', () => {
  expect(changeRecurrence({ dueDate: null }, 'FREQ=DAILY', CONTEXT)).toEqual({
    recurrenceRule: 'FREQ=DAILY',
    recurrenceTimezone: 'UTC',
    dueDate: '2027-01-12',
  });
});
