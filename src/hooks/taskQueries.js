import { keepPreviousData } from '@tanstack/react-query';

import { useToday } from './useClock';
import { useLocalInfiniteQuery, useLocalQuery } from './useLocalQuery';
import { useTimezone } from './useUser';
import { getDayRange } from '../domain/dates';
import { countGroupTasks } from '../domain/taskGroups';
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

/** The first page brings the counts, so that the rows and their headers change in one render. */
const readListPage = async (database, { criteria, cursor, today }) => {
  const page = await listTaskPage(database, criteria, cursor);
  const isFirstPage = cursor.segmentIndex === 0 && cursor.offset === 0;
  if (!isFirstPage) return page;

  // A search with few matches has scanned every task, which a count in SQL would repeat.
  const counts =
    page.nextCursor === null
      ? countGroupTasks(page.tasks, today)
      : await countTasksByGroup(database, criteria, today);

  return { ...page, counts };
};

const mergePages = ({ pages }) => ({
  tasks: pages.flatMap((page) => page.tasks),
  counts: pages[0].counts,
});

/** `data` has the `tasks` of all loaded pages, in list order, and the `counts` by group key. */
export const useTaskListQuery = (criteria) => {
  const today = useToday();

  return useLocalInfiniteQuery({
    queryKey: ['task', 'list', criteria, today],
    relatedTypes: ['subtask', 'teamMember'],
    read: (database, cursor) => readListPage(database, { criteria, cursor, today }),
    initialPageParam: FIRST_TASK_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};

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
  const [task, subtasks, getRights] = await Promise.all([
    getRecord(database, 'task', taskId),
    listSubtasks(database, taskId),
    loadTaskRights(database, new Date().toISOString()),
  ]);
  if (task === null || task.deletedAt) return null;

  return { task, subtasks, canEdit: getRights(task).canEdit };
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
