import {
  addDays,
  addMinutes,
  listDates,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toInstant,
  toLocalDate,
} from './dates';
import { sumWaterMl } from './hydration';

const DAY_COUNT = 7;

/** A `sleepHour` at or before `wakeHour` is on the next day, so minutes may exceed 1439. */
const listSlotMinutes = ({ wakeHour, sleepHour, waterReminderMin }) => {
  const wakeMinute = wakeHour * MINUTES_PER_HOUR;
  const sleepMinute = sleepHour * MINUTES_PER_HOUR + (sleepHour <= wakeHour ? MINUTES_PER_DAY : 0);
  const slotCount = Math.ceil((sleepMinute - wakeMinute) / waterReminderMin) - 1;

  return Array.from(
    { length: slotCount },
    (_, index) => wakeMinute + (index + 1) * waterReminderMin,
  );
};

/** Returns the water reminders of the coming week. `waterLogs` covers yesterday and today. */
export const listWaterReminders = ({ user, waterLogs, today }) => {
  const { timezone, waterGoalMl, waterReminderMin } = user;
  if (waterReminderMin === 0) return [];

  const yesterday = addDays(today, -1);
  const completedDates = [yesterday, today].filter((date) => {
    const logs = waterLogs.filter(({ loggedAt }) => toLocalDate(loggedAt, timezone) === date);
    return sumWaterMl(logs) >= waterGoalMl;
  });

  const followsRecentLog = (fireAt) => {
    const intervalStart = addMinutes(fireAt, -waterReminderMin);
    return waterLogs.some(({ loggedAt }) => loggedAt > intervalStart && loggedAt <= fireAt);
  };

  // Yesterday's waking hours can reach past midnight into today.
  const fireTimes = listDates(yesterday, DAY_COUNT + 1)
    .filter((date) => !completedDates.includes(date))
    .flatMap((date) => listSlotMinutes(user).map((minute) => toInstant(date, minute, timezone)));

  // Two slots share an instant when DST skips the hour of one of them.
  return [...new Set(fireTimes)]
    .filter((fireAt) => !completedDates.includes(toLocalDate(fireAt, timezone)))
    .filter((fireAt) => !followsRecentLog(fireAt))
    .map((fireAt) => ({ id: `water:${fireAt}`, kind: 'water', fireAt, subject: user }));
};
