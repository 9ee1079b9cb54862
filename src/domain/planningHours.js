import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toLocalDate, toMinuteOfDay } from './dates';

export const getWakeMinute = (user) => user.wakeHour * MINUTES_PER_HOUR;

/** Returns bedtime, or midnight when bedtime is on the next day or has already passed. */
export const getDefaultPlanEndMinute = ({ user, date, now, timezone }) => {
  const sleepMinute = user.sleepHour * MINUTES_PER_HOUR;
  const isToday = date === toLocalDate(now, timezone);
  const hasPassed = isToday && toMinuteOfDay(now, timezone) >= sleepMinute;

  return user.sleepHour <= user.wakeHour || hasPassed ? MINUTES_PER_DAY : sleepMinute;
};

/** Returns where the timeline opens: now, or on another day its first start or the wake time. */
export const getOpeningMinute = ({ schedule, user, now, timezone }) => {
  if (schedule.date === toLocalDate(now, timezone)) return toMinuteOfDay(now, timezone);

  return schedule.segments[0]?.startMinute ?? getWakeMinute(user);
};
