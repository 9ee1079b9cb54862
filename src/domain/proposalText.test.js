import { createFormatters } from './formatters';
import { describeProposal } from './proposalText';
import i18n from '../locales';
import { buildEventAction, buildTaskAction, buildUpdateAction } from '../testing/chatFixtures';

const listLines = (action, timezone = 'UTC') => {
  const options = { t: i18n.t, timezone, today: '2027-01-12', uses24HourClock: true };
  return describeProposal(action, { ...options, ...createFormatters(options) }).lines;
};

test("an event shows its date in full in the user's timezone", () => {
  expect(listLines(buildEventAction(), 'Pacific/Auckland')).toEqual([
    'Thursday, 14 January 2027',
    '02:00–03:00',
  ]);
});

test('an all-day event keeps its dates in any timezone', () => {
  const action = buildEventAction({
    allDay: true,
    start: '2027-03-10T00:00:00.000Z',
    end: '2027-03-12T00:00:00.000Z',
  });

  expect(listLines(action, 'America/Los_Angeles')).toEqual([
    'Wednesday, 10 March 2027',
    'All day, until Friday, 12 March 2027',
  ]);
});

test('an event that ends on another day names that day', () => {
  const action = buildEventAction({ end: '2027-01-14T02:00:00.000Z' });

  expect(listLines(action)[1]).toBe('13:00 until Thursday, 14 January 2027, 02:00');
});

test('a recurrence and a reminder are stated', () => {
  const action = buildEventAction({ recurrenceRule: 'FREQ=WEEKLY;BYDAY=WE', reminderMin: 15 });

  expect(listLines(action).slice(2)).toEqual(['Every Wednesday', 'Reminder: 15 min before']);
});

test('a task without a date says so', () => {
  expect(listLines(buildTaskAction({ priority: 'high' }))).toEqual([
    'No due date',
    'About 30 min',
    'High priority',
  ]);
});

test('a task update lists only its changes', () => {
  const action = buildUpdateAction({ title: 'Report' }, { dueDate: '2027-01-15' });

  expect(listLines(action)).toEqual(['Move to Friday, 15 January 2027']);
});
