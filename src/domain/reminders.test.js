import fc from 'fast-check';

import { addMinutes, toInstant, toLocalDate, toMinuteOfDay } from './dates';
import { getReminderSchedule, MAX_REMINDER_COUNT } from './reminders';
import { buildUser } from '../testing/testDatabase';

const TIMEZONE = 'Europe/Berlin';
const DATE = '2027-03-10';

const getInstant = (hour, date = DATE) => toInstant(date, hour * 60, TIMEZONE);

const buildSchedule = ({ user, now = getInstant(6), ...records }) =>
  getReminderSchedule(
    {
      user: buildUser({ timezone: TIMEZONE, ...user }),
      focusSessions: [],
      occurrences: [],
      tasks: [],
      habits: [],
      habitChecks: [],
      waterLogs: [],
      ...records,
    },
    now,
  );

const listHours = (schedule, kind, date = DATE) =>
  schedule
    .filter((reminder) => reminder.kind === kind && toLocalDate(reminder.fireAt, TIMEZONE) === date)
    .map(({ fireAt }) => toMinuteOfDay(fireAt, TIMEZONE) / 60);

const buildOccurrence = (start, fields) => ({
  key: start,
  start,
  allDay: false,
  reminderMin: 15,
  ...fields,
});

describe('water', () => {
  test.each([1, 3, 7])(
    'on the day DST starts, scheduling at %i:00 gives each slot once',
    (hour) => {
      const now = getInstant(hour, '2027-03-28');

      const schedule = buildSchedule({ user: { wakeHour: 8, sleepHour: 22 }, now });

      expect(listHours(schedule, 'water', '2027-03-28')).toEqual([10, 12, 14, 16, 18, 20]);
    },
  );

  test('a reminder within one interval of a log is skipped', () => {
    const waterLogs = [{ amountMl: 250, loggedAt: getInstant(10) }];

    const schedule = buildSchedule({ waterLogs, now: getInstant(10) });

    expect(listHours(schedule, 'water')[0]).toBe(13);
  });

  describe('once the goal is exceeded', () => {
    const waterLogs = [{ amountMl: 2250, loggedAt: getInstant(15) }];
    const schedule = buildSchedule({ waterLogs, now: getInstant(15) });

    test('no reminder remains today', () => {
      expect(listHours(schedule, 'water')).toEqual([]);
    });

    test("tomorrow's reminders are pending", () => {
      expect(listHours(schedule, 'water', '2027-03-11')).toEqual([9, 11, 13, 15, 17, 19, 21]);
    });
  });

  test('waking hours from 9 to 2 end with a reminder at 01:00', () => {
    const schedule = buildSchedule({ user: { wakeHour: 9, sleepHour: 2 } });

    expect(listHours(schedule, 'water', '2027-03-11').slice(0, 2)).toEqual([1, 11]);
  });

  test('an interval of 0 turns reminders off', () => {
    expect(buildSchedule({ user: { waterReminderMin: 0 } })).toEqual([]);
  });
});

test('an all-day event counts its reminder from 09:00 local time', () => {
  const occurrence = buildOccurrence('2027-03-11T00:00:00.000Z', {
    allDay: true,
    reminderMin: 1440,
  });

  expect(listHours(buildSchedule({ occurrences: [occurrence] }), 'event')).toEqual([9]);
});

test('a task is announced reminderMin before its block', () => {
  const tasks = [{ id: 'task', blockStart: getInstant(14), reminderMin: 60 }];

  expect(listHours(buildSchedule({ tasks }), 'task')).toEqual([13]);
});

describe('a habit on Wednesdays and Fridays', () => {
  const scheduleHistory = [{ fromDate: '2027-01-01', daysOfWeek: [3, 5] }];
  const habits = [{ id: 'habit', reminderTime: '18:30', scheduleHistory }];

  test('is announced at its time on a scheduled day', () => {
    expect(listHours(buildSchedule({ habits }), 'habit')).toEqual([18.5]);
  });

  test('is not announced on an unscheduled day', () => {
    expect(listHours(buildSchedule({ habits }), 'habit', '2027-03-11')).toEqual([]);
  });

  test('is not announced once it is checked', () => {
    const habitChecks = [{ habitId: 'habit', date: DATE }];

    expect(listHours(buildSchedule({ habits, habitChecks }), 'habit')).toEqual([]);
  });
});

describe('with water every 30 minutes, 40 events and a running focus session', () => {
  const occurrences = Array.from({ length: 40 }, (_, index) =>
    buildOccurrence(addMinutes(getInstant(12), index * 1440)),
  );
  const focusSessions = [
    { id: 'focus', state: 'running', startedAt: getInstant(6), plannedMin: 25, pausedSec: 0 },
  ];
  const schedule = buildSchedule({ user: { waterReminderMin: 30 }, occurrences, focusSessions });
  const listSubjects = (kind) =>
    schedule.filter((reminder) => reminder.kind === kind).map(({ subject }) => subject);

  test('50 reminders are pending', () => {
    expect(schedule).toHaveLength(50);
  });

  test('the end of focus is among them', () => {
    expect(listSubjects('focus')).toEqual(focusSessions);
  });

  test('the nearest 25 events are among them', () => {
    expect(listSubjects('event')).toEqual(occurrences.slice(0, 25));
  });
});

describe('in any timezone, around DST changes', () => {
  const DST_DATES = [
    '2027-03-13',
    '2027-03-27',
    '2027-04-03',
    '2027-09-04',
    '2027-10-30',
    '2027-11-06',
  ];
  const TIMEZONES = [
    TIMEZONE,
    'America/New_York',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  ];

  const users = fc.record({
    timezone: fc.constantFrom(...TIMEZONES),
    wakeHour: fc.integer({ min: 0, max: 23 }),
    sleepHour: fc.integer({ min: 0, max: 23 }),
    waterReminderMin: fc.integer({ min: 15, max: 720 }),
  });
  const instants = fc
    .tuple(fc.constantFrom(...DST_DATES), fc.nat(3 * 1440))
    .map(([date, minute]) => toInstant(date, minute, 'UTC'));

  const checkSchedules = (check) =>
    fc.assert(
      fc.property(users, instants, (user, now) =>
        check(buildSchedule({ user, now }), { user, now }),
      ),
      { seed: 5, numRuns: 300 },
    );

  test('ids are unique and at most 50', () => {
    checkSchedules((schedule) => {
      expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
      expect(schedule.length).toBeLessThanOrEqual(MAX_REMINDER_COUNT);
    });
  });

  test('no reminder is in the past', () => {
    checkSchedules((schedule, { now }) => {
      expect(schedule.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
    });
  });

  test('water reminders fall within waking hours', () => {
    checkSchedules((schedule, { user }) => {
      const awakeMinutes = (((user.sleepHour - user.wakeHour + 23) % 24) + 1) * 60;

      for (const { fireAt } of schedule) {
        const minute = toMinuteOfDay(fireAt, user.timezone);
        expect((minute - user.wakeHour * 60 + 1440) % 1440).toBeLessThan(awakeMinutes);
      }
    });
  });

  test('scheduling again later keeps every reminder that has not fired', () => {
    checkSchedules((schedule, { user, now }) => {
      const later = addMinutes(now, 90);
      const remaining = schedule.filter(({ fireAt }) => fireAt > later);

      expect(buildSchedule({ user, now: later }).slice(0, remaining.length)).toEqual(remaining);
    });
  });
});
