import { buildSectionRows, groupByCategory } from './goalSections';

const health = { id: 'health' };
const buildGoal = (id, fields) => ({ id, title: id, unit: '', target: 10, ...fields });

const listGoalRowSizes = (goals, canPairGoals) =>
  buildSectionRows(groupByCategory({ categories: [], goals, habitEntries: [] }), { canPairGoals })
    .filter(({ type }) => type === 'goals')
    .map((row) => row.goals.length);

test('items of a deleted category come last, without a category', () => {
  const goal = buildGoal('run', { categoryId: 'deleted' });
  const entry = { habit: { id: 'walk', categoryId: 'health' } };

  expect(
    groupByCategory({ categories: [health], goals: [goal], habitEntries: [entry] }),
  ).toMatchObject([
    { category: health, goals: [], habits: [entry] },
    { category: null, goals: [goal], habits: [] },
  ]);
});

test('two short goals share a row, and a goal with a deadline has its own', () => {
  const goals = [buildGoal('a', { deadline: '2027-01-31' }), buildGoal('b'), buildGoal('c')];

  expect(listGoalRowSizes(goals, true)).toEqual([1, 2]);
});

test('goals do not share a row without canPairGoals', () => {
  expect(listGoalRowSizes([buildGoal('a'), buildGoal('b')], false)).toEqual([1, 1]);
});
