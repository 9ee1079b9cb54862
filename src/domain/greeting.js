import { MINUTES_PER_HOUR, toLocalDate, toMinuteOfDay } from './dates';

/** Returns 'welcome' on the day of onboarding, else 'morning', 'afternoon' or 'evening'. */
export const getGreetingKind = ({ onboardedAt, timezone }, now) => {
  if (toLocalDate(onboardedAt, timezone) === toLocalDate(now, timezone)) return 'welcome';

  const hour = toMinuteOfDay(now, timezone) / MINUTES_PER_HOUR;
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
};
