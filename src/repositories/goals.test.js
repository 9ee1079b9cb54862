import { editGoal } from './goals';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

test.each([
  ['a lower target', { target: 30 }, 30],
  ['a value above the target', { current: 120 }, 100],
  ['a rename', { title: 'Walk' }, 40],
])('current stays within the target after %s', async (_, changes, expectedCurrent) => {
  const database = await createTestDatabase();
  const { id } = await insertRecord(database, 'goal', { title: 'Run', current: 40, target: 100 });

  const goal = await database.write((transaction) =>
    editGoal(transaction, { goalId: id, changes }),
  );

  expect(goal.current).toBe(expectedCurrent);
});
