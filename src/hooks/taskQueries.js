import { keepPreviousData } from '@tanstack/react-query';

import { useToday } from './useClock';
import { useLocalInfiniteQuery, useLocalQuery } from './useLocalQuery';
import { useTimezone } from './useUser';
import { getDayRange } from '../domain/dates';
import { getDayTasks } from '../repositories/priorities';
import { getRecord } from '../repositories/records';
import { listSubtasks } from '../repositories/subtasks';
import {
  countTasksByGroup,
  FIRST_TASK_CURSOR,
  listTags,
  listTaskPage,
} from '../repositories/tasks';
import { loadTaskRights } from '../repositories/teams';

const NO_TAGS = [];

const flattenPages = ({ pages }) => pages.flatMap((page) => page.tasks);

/** `data` is the tasks of all loaded pages, in list order. */
export const useTaskListQuery = (criteria) =>
  useLocalInfiniteQuery({
    queryKey: ['task', 'list', criteria],
    relatedTypes: ['teamMember'],
    read: (database, cursor) => listTaskPage(database, criteria, cursor),
    initialPageParam: FIRST_TASK_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

export const useTaskCountsQuery = (criteria) => {
  const today = useToday();

  return useLocalQuery({
    queryKey: ['task', 'groupCounts', criteria, today],
    relatedTypes: ['teamMember'],
    read: (database) => countTasksByGroup(database, criteria, today),
    placeholderData: keepPreviousData,
  });
};

/** Returns every tag in use, the most used first. */
export const useTags = () =>
  useLocalQuery({ queryKey: ['task', 'tags'], read: listTags }).data ?? NO_TAGS;

export const useDayTasksQuery = () => {
  const today = useToday();
  const timezone = useTimezone();

  return useLocalQuery({
    queryKey: ['task', 'dayTasks', today, timezone],
    relatedTypes: ['teamMember'],
    read: (database) => getDayTasks(database, { today, dayRange: getDayRange(today, timezone) }),
    placeholderData: keepPreviousData,
  });
};

const readTaskSnapshot = async (database, taskId) => {
  const task = await getRecord(database, 'task', taskId);
  if (task === null || task.deletedAt) return null;

  const getRights = await loadTaskRights(database, new Date().toISOString());
  return { task, subtasks: await listSubtasks(database, taskId), canEdit: getRights(task).canEdit };
};

/**
 * Reads `{ task, subtasks, canEdit }`, or null, once for each opening of the editor. The key names
 * no record type, so a pull does not replace the version that the changes are compared with.
 */
export const useTaskSnapshotQuery = (taskId) =>
  useLocalQuery({
    queryKey: ['taskSnapshot', taskId],
    read: (database) => readTaskSnapshot(database, taskId),
    gcTime: 0,
  });
