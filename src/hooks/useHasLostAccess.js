import { useTeamDirectory, useTeamTaskQuery } from './teamQueries';

/** Returns true once the team task `task`, as it is now stored, is gone or may not be edited. */
export const useHasLostAccess = (task) => {
  const { getRights, isPending } = useTeamDirectory();
  const { data: storedTask } = useTeamTaskQuery(task?.teamId ? task.id : null);

  if (storedTask === undefined || isPending) return false;
  return storedTask === null || !getRights(storedTask).canEdit;
};
