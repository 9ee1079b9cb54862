import { getRecord, selectRecords, updateRecord } from './records';
import { clampNumber } from '../domain/numbers';

export const listGoals = (source) =>
  selectRecords(source, 'SELECT data FROM goal WHERE deleted_at IS NULL ORDER BY created_at, id');

/** Keeps `current` within 0 to `target` if a pull changed one of them while a form was open. */
export const editGoal = async (transaction, { goalId, changes }) => {
  const { current, target } = { ...(await getRecord(transaction, 'goal', goalId)), ...changes };

  return updateRecord(transaction, 'goal', goalId, {
    ...changes,
    current: clampNumber(current, 0, target),
  });
};
