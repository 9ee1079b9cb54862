import { diffSubtasks, getAppendPosition, moveSubtask } from './subtasks';

const buildSubtasks = (...positions) =>
  positions.map((position, index) => ({
    id: 'abc'[index],
    title: 'Step',
    isDone: false,
    position,
  }));

const listIds = (subtasks) => subtasks.map(({ id }) => id).join('');

test.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [0, 1, 'bac'],
])('moving index %i to %i changes one position', (fromIndex, toIndex, expectedIds) => {
  const subtasks = buildSubtasks(1, 2, 3);

  const moved = moveSubtask(subtasks, fromIndex, toIndex);

  expect(listIds([...moved].sort((first, second) => first.position - second.position))).toBe(
    expectedIds,
  );
  expect(diffSubtasks(subtasks, moved).updated).toHaveLength(1);
});

test('moving between equal positions renumbers the subtasks', () => {
  const moved = moveSubtask(buildSubtasks(1, 2, 2), 0, 1);

  expect(listIds(moved)).toBe('bac');
  expect(moved.map(({ position }) => position)).toEqual([1, 2, 3]);
});

test('a new subtask is positioned last', () => {
  expect(getAppendPosition([])).toBe(1);
  expect(getAppendPosition(buildSubtasks(1, 2.5))).toBe(3.5);
});

test('diffSubtasks lists only the changed fields', () => {
  const [first, second, third] = buildSubtasks(1, 2, 3);

  expect(diffSubtasks([first, second], [{ ...first, isDone: true }, third])).toEqual({
    created: [third],
    updated: [{ id: 'a', changes: { isDone: true } }],
    deletedIds: ['b'],
  });
});
