import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useLocalQuery } from './useLocalQuery';
import { buildTeamDirectory } from '../domain/teamDirectory';
import { isTeamReadOnly } from '../domain/teamRights';
import { getRecord } from '../repositories/records';
import { listSubtasks } from '../repositories/subtasks';
import { listComments } from '../repositories/taskComments';
import { listTeamRecords } from '../repositories/teams';
import { countTasksByTeam, getBoard } from '../repositories/teamTasks';
import { listUnreadTasks } from '../repositories/unreadTeamTasks';
import { useClockStore } from '../store/clockStore';

const NO_RECORDS = { teams: [], members: [] };

const findLastExpiry = (teams, now) =>
  teams
    .filter((team) => isTeamReadOnly(team, now))
    .map((team) => team.writableUntil)
    .sort()
    .at(-1) ?? '';

/** Returns buildTeamDirectory's result, which is empty while `isPending` or `isError`. */
export const useTeamDirectory = () => {
  const {
    data: records = NO_RECORDS,
    isPending,
    isError,
    refetch,
  } = useLocalQuery({
    queryKey: ['team', 'directory'],
    relatedTypes: ['teamMember'],
    read: async (database) => ({ ...(await listTeamRecords(database)), userId: database.userId }),
  });

  // Passing the latest expiry in place of `now` keeps the callers from rendering every minute.
  const lastExpiry = useClockStore(({ now }) => findLastExpiry(records.teams, now));

  return useMemo(
    () => ({ ...buildTeamDirectory({ ...records, now: lastExpiry }), isPending, isError, refetch }),
    [records, lastExpiry, isPending, isError, refetch],
  );
};

export const useTeamTaskCountsQuery = () =>
  useLocalQuery({
    queryKey: ['task', 'countsByTeam'],
    relatedTypes: ['teamMember'],
    read: countTasksByTeam,
  });

export const useBoardQuery = ({ teamId, rowLimit }) =>
  useLocalQuery({
    queryKey: ['task', 'board', teamId, rowLimit],
    relatedTypes: ['taskComment'],
    read: (database) => getBoard(database, { teamId, rowLimit }),
    placeholderData: keepPreviousData,
  });

/** Reads nothing while `taskId` is null. */
export const useTeamTaskQuery = (taskId) =>
  useLocalQuery({
    queryKey: ['task', 'teamTask', taskId],
    read: (database) => getRecord(database, 'task', taskId),
    enabled: taskId !== null,
  });

export const useSubtasksQuery = (taskId) =>
  useLocalQuery({
    queryKey: ['subtask', 'byTeamTask', taskId],
    read: (database) => listSubtasks(database, taskId),
  });

export const useCommentsQuery = (taskId) =>
  useLocalQuery({
    queryKey: ['taskComment', 'byTask', taskId],
    read: (database) => listComments(database, taskId),
  });

/** Returns the result of listUnreadTasks for the teams that the user belongs to. */
export const useUnreadTasks = () => {
  const { teamsById } = useTeamDirectory();
  const { data } = useLocalQuery({
    queryKey: ['taskComment', 'unreadTasks'],
    relatedTypes: ['task', 'team', 'teamMember', 'localState'],
    read: (database) => listUnreadTasks(database, new Date().toISOString()),
  });

  return useMemo(() => (data ?? []).filter(({ teamId }) => teamId in teamsById), [data, teamsById]);
};
