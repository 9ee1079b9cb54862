import { useCallback } from 'react';

import { usePendingIds } from './syncQueries';
import { useTeamDirectory } from './teamQueries';
import { useEventNavigation } from './useEventNavigation';
import { useOpenTask } from './useOpenTask';

/** Returns a stable function that opens the editor or the details of a calendar item. */
export const useOpenItem = () => {
  const { openOccurrence } = useEventNavigation();
  const openTask = useOpenTask();

  return useCallback(
    (item) => (item.task ? openTask(item.task) : openOccurrence(item)),
    [openOccurrence, openTask],
  );
};

/** Returns a function that adds the user's rights, the team and the sync state to an item. */
export const useAddItemState = () => {
  const { getRights, teamsById } = useTeamDirectory();
  const pendingTaskIds = usePendingIds('task');
  const pendingEventIds = usePendingIds('event');
  const pendingExceptionIds = usePendingIds('eventException');

  return useCallback(
    (item) => {
      if (!item.task) {
        const isPending =
          pendingEventIds.has(item.eventId) || pendingExceptionIds.has(item.exceptionId);
        return { ...item, canEdit: true, isPending };
      }

      const { canEdit, canChangeStatus } = getRights(item.task);
      const teamName = teamsById[item.task.teamId]?.name;

      return {
        ...item,
        canEdit,
        canChangeStatus,
        teamName,
        isPending: pendingTaskIds.has(item.task.id),
      };
    },
    [getRights, teamsById, pendingTaskIds, pendingEventIds, pendingExceptionIds],
  );
};
