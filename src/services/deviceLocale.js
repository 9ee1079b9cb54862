import { getCalendars, getLocales } from 'expo-localization';

import { isKnownTimezone } from '../domain/dates';

/** expo-localization numbers weekdays from 1 for Sunday. */
const EXPO_MONDAY = 2;

/** Returns the phone's IANA timezone, or null if it reports a name outside that database. */
export const getDeviceTimezone = () => {
  const [{ timeZone }] = getCalendars();
  return timeZone !== null && isKnownTimezone(timeZone) ? timeZone : null;
};

export const getLocalePreferences = () => {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const [{ decimalSeparator }] = getLocales();

  return {
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? EXPO_MONDAY) - 1,
    decimalSeparator: decimalSeparator ?? '.',
  };
};
