import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** Returns `{ userId, database, syncNow }`. `syncNow()` resolves to whether the sync succeeded. */
export const useSession = () => useContext(SessionContext);

export const useDatabase = () => useSession().database;
