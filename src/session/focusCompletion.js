import { getEndTime } from '../domain/focus';
import { finishElapsedFocusSessions } from '../repositories/focusSessions';

/** Stores a focus session as finished when its time runs out, or at the first check after that. */
export const createFocusCompletion = (database) => {
  let timer = null;
  let isStopped = false;

  const finishAndSchedule = async () => {
    if (isStopped) return;

    const activeSessions = await database.write((transaction) =>
      finishElapsedFocusSessions(transaction, new Date().toISOString()),
    );
    const endTimes = activeSessions.filter(({ state }) => state === 'running').map(getEndTime);

    clearTimeout(timer);
    if (isStopped || endTimes.length === 0) return;
    timer = setTimeout(check, Date.parse(endTimes.sort()[0]) - Date.now());
  };

  const check = () =>
    finishAndSchedule().catch((error) => console.error('Focus sessions were not checked', error));

  const stop = () => {
    isStopped = true;
    clearTimeout(timer);
  };

  return { check, stop };
};
