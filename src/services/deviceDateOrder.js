import { getLocales } from 'expo-localization';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

/** Returns whether people in the phone's region read "3/4" as 3 April. */
export const isDayFirstLocale = () => !MONTH_FIRST_REGIONS.includes(getLocales()[0].regionCode);
