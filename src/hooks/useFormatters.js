import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/**
 * Returns the functions of `createFormatters` for the user's timezone and the phone's locale.
 * A list's rows take `t` from here too, because `useTranslation` is slow to mount.
 */
export const useFormatters = () => useContext(FormattersContext);

/** Returns 0 for Sunday to 6 for Saturday, from the phone's locale. */
export const useFirstWeekday = () => useFormatters().firstWeekday;
