export const HOURS_PER_DAY = 24;

/** Maps any integer `hour` to 0 to 23. */
export const wrapHour = (hour) => ((hour % HOURS_PER_DAY) + HOURS_PER_DAY) % HOURS_PER_DAY;

/** A `sleepHour` at or before `wakeHour` is on the next day, so the result is 1 to 24. */
export const countWakingHours = ({ wakeHour, sleepHour }) =>
  wrapHour(sleepHour - wakeHour) || HOURS_PER_DAY;

/** Returns whether the user is awake during the hour that starts at `hour`. */
export const isWakingHour = (hour, wakingHours) =>
  wrapHour(hour - wakingHours.wakeHour) < countWakingHours(wakingHours);
