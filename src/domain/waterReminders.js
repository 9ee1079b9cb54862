import {
  addDays,
  addMinutes,
  listDates,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
} from './dates';
import { sumWaterMl } from './hydration';
import { countWakingHours } from './wakingHours';

const DAY_COUNT = 7;

/** A `sleepHour` at or before `wakeHour` is on the next day, so minutes may exceed 1439. */
const listSlotMinutes = ({ wakeHour, sleepHour, waterReminderMin }) => {
  const wakeMinute = wakeHour * MINUTES_PER_HOUR;
  const wakingMinutes = countWakingHours({ wakeHour, sleepHour }) * MINUTES_PER_HOUR;
  const slotCount = Math.ceil(wakingMinutes / waterReminderMin) - 1;

  return Array.from(
    { length: slotCount },
    (_, index) => wakeMinute + (index + 1) * waterReminderMin,
  );
};

/** Leaves out a slot whose wall time DST skips, which would move into another or into the night. */
const listSlotInstants = (user, date) =>
  listSlotMinutes(user).flatMap((minute) => {
    const instant = toInstant(date, minute, user.timezone);
    return toMinuteOfDay(instant, user.timezone) === minute % MINUTES_PER_DAY ? [instant] : [];
  });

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
  return listDates(yesterday, DAY_COUNT + 1)
    .filter((date) => !completedDates.includes(date))
    .flatMap((date) => listSlotInstants(user, date))
    .filter((fireAt) => !completedDates.includes(toLocalDate(fireAt, timezone)))
    .filter((fireAt) => !followsRecentLog(fireAt))
    .map((fireAt) => ({ id: `water:${fireAt}`, kind: 'water', fireAt, subject: user }));
};
