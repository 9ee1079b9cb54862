import { getDefaultPlanEndMinute } from './planningHours';

test.each([
  ['bedtime', { sleepHour: 22, time: '09:00' }, 1320],
  ['midnight when bedtime is on the next day', { sleepHour: 2, time: '09:00' }, 1440],
  ['midnight when bedtime has passed', { sleepHour: 22, time: '22:30' }, 1440],
])('a plan ends at %s', (_, { sleepHour, time }, expectedMinute) => {
  const endMinute = getDefaultPlanEndMinute({
    user: { wakeHour: 7, sleepHour },
    date: '2027-01-12',
    now: `2027-01-12T${time}:00.000Z`,
    timezone: 'UTC',
  });

  expect(endMinute).toBe(expectedMinute);
});
