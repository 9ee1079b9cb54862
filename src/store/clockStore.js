import { create } from 'zustand';

/** `now` advances at the start of each minute and on return to the foreground. */
export const useClockStore = create(() => ({ now: new Date().toISOString() }));
