import { getLocalState, storeLocalState } from './localState';
import { MY_MEMBER_IDS_SQL } from './teams';

/** Returns those of `tasks` that were assigned to the user since the previous call. */
export const takeNewAssignments = async (transaction, tasks) => {
  const memberIds = (await transaction.selectRows(MY_MEMBER_IDS_SQL)).map(({ id }) => id);
  const lastAssignedAt = (await getLocalState(transaction, 'lastAssignedAt')) ?? '';
  const newTasks = tasks.filter(
    ({ assigneeId, assignedAt }) => memberIds.includes(assigneeId) && assignedAt > lastAssignedAt,
  );

  const assignmentTimes = newTasks.map(({ assignedAt }) => assignedAt).sort();
  if (newTasks.length > 0)
    await storeLocalState(transaction, 'lastAssignedAt', assignmentTimes.at(-1));
  return newTasks;
};
