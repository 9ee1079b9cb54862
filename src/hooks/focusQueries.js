import { useToday } from './useClock';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useTimezone, useUser } from './useUser';
import {
  applyFocusAction,
  getFocusOverview,
  listFocusTasks,
  startFocusSession,
} from '../repositories/focusSessions';

export const useFocusOverviewQuery = () => {
  const today = useToday();
  const timezone = useTimezone();

  return useLocalQuery({
    queryKey: ['focusSession', 'overview', today, timezone],
    relatedTypes: ['task'],
    read: (database) => getFocusOverview(database, { today, timezone }),
    // The Focus tile keeps the screen awake until it learns that the session has ended.
    isNeededWhileHidden: true,
  });
};

export const useFocusTasksQuery = ({ isEnabled }) => {
  const today = useToday();

  return useLocalQuery({
    queryKey: ['task', 'focusCandidates', today],
    relatedTypes: ['teamMember'],
    read: (database) => listFocusTasks(database, today),
    enabled: isEnabled,
  });
};

/** Variables: a task id or null. */
export const useStartFocusMutation = () => {
  const plannedMin = useUser().focusMin;

  return useLocalMutation((transaction, taskId, context) =>
    startFocusSession(transaction, { plannedMin, taskId }, context),
  );
};

/** Variables: `{ sessionId, action }`. */
export const useFocusActionMutation = () => useLocalMutation(applyFocusAction);
