import { createContext, useContext } from 'react';

export const UserContext = createContext(null);

/** Has its own context, so that an edit of another preference does not render its readers. */
export const TimezoneContext = createContext(null);

/** Returns the signed-in user's record, which is always loaded below `UserProvider`. */
export const useUser = () => useContext(UserContext);

export const useTimezone = () => useContext(TimezoneContext);
