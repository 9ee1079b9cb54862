import { createRecord, deleteRecord, getRecord, selectRecords, updateRecord } from './records';
import { MY_TASK_CONDITION } from './teams';
import { getDayRange } from '../domain/dates';
import { getFocusTransition, hasElapsed } from '../domain/focus';

const MAX_FOCUS_TASK_COUNT = 30;

/** Newest first. There are several only if two phones each started one while offline. */
export const listActiveFocusSessions = (source) =>
  selectRecords(
    source,
    `SELECT data FROM focus_session
     WHERE deleted_at IS NULL AND state IN ('running', 'paused')
     ORDER BY started_at DESC`,
  );

/** Returns the active `session` and its `task` (each may be null), and the counts for the tile. */
export const getFocusOverview = async (source, { today, timezone }) => {
  const { start, end } = getDayRange(today, timezone);
  const [session = null] = await listActiveFocusSessions(source);
  const task = session?.taskId ? await getRecord(source, 'task', session.taskId) : null;
  const [counts] = await source.selectRows(
    `SELECT COUNT(*) AS finished_count,
            EXISTS (SELECT 1 FROM focus_session WHERE deleted_at IS NULL) AS has_history
     FROM focus_session
     WHERE deleted_at IS NULL AND started_at >= ? AND started_at < ? AND state = 'finished'`,
    [start, end],
  );

  return {
    session,
    task: task?.deletedAt ? null : task,
    finishedCount: counts.finished_count,
    hasHistory: counts.has_history === 1,
  };
};

/** Returns the user's open tasks that are due by `today`, the most recently due first. */
export const listFocusTasks = (source, today) =>
  selectRecords(
    source,
    `SELECT data FROM task
     WHERE deleted_at IS NULL AND status <> 'done' AND due_order <= ? AND ${MY_TASK_CONDITION}
     ORDER BY due_order DESC, block_order, priority_order LIMIT ?`,
    [today, MAX_FOCUS_TASK_COUNT],
  );

/** Starts a session on `taskId` (or null), or moves the active session to that task. */
export const startFocusSession = async (transaction, { plannedMin, taskId }, { now }) => {
  const [activeSession] = await listActiveFocusSessions(transaction);
  if (activeSession) return updateRecord(transaction, 'focusSession', activeSession.id, { taskId });

  const fields = { plannedMin, taskId, startedAt: now, state: 'running' };
  return createRecord(transaction, 'focusSession', fields);
};

export const applyFocusAction = async (transaction, { sessionId, action }, { now }) => {
  const session = await getRecord(transaction, 'focusSession', sessionId);
  const changes = getFocusTransition(session, action, now);

  if (changes === null) return deleteRecord(transaction, 'focusSession', sessionId);
  return updateRecord(transaction, 'focusSession', sessionId, changes);
};

/** Marks the sessions whose time ran out as finished. Returns those that remain active. */
export const finishElapsedFocusSessions = async (transaction, now) => {
  const sessions = await listActiveFocusSessions(transaction);

  for (const session of sessions.filter((candidate) => hasElapsed(candidate, now))) {
    const changes = getFocusTransition(session, 'settle', now);
    await updateRecord(transaction, 'focusSession', session.id, changes, { isDerived: true });
  }
  return sessions.filter((session) => !hasElapsed(session, now));
};
