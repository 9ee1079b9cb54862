import { useTeamDirectory } from './teamQueries';
import { useLocalQuery } from './useLocalQuery';
import { getRecord } from '../repositories/records';

/** Returns true once the team task `task`, as it is now stored, is gone or may not be edited. */
export const useHasLostAccess = (task) => {
  const { getRights, isPending } = useTeamDirectory();
  const { data: storedTask } = useLocalQuery({
    queryKey: ['task', 'access', task?.id],
    read: (database) => getRecord(database, 'task', task.id),
    enabled: Boolean(task?.teamId),
    gcTime: 0,
  });

  if (storedTask === undefined || isPending) return false;
  return storedTask === null || !getRights(storedTask).canEdit;
};
