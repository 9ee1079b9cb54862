const UNCATEGORISED_KEY = 'uncategorised';

/**
 * Groups goals and habit entries as `{ key, category, goals, habits }` in the order of `categories`.
 * Items whose category is missing or deleted come last, with a null `category`. Empty sections
 * are left out.
 */
export const groupByCategory = ({ categories, goals, habitEntries }) => {
  const createSection = (key, category) => [key, { key, category, goals: [], habits: [] }];
  const sections = new Map([
    ...categories.map((category) => createSection(category.id, category)),
    createSection(UNCATEGORISED_KEY, null),
  ]);
  const getSection = (item) => sections.get(item.categoryId) ?? sections.get(UNCATEGORISED_KEY);

  goals.forEach((goal) => getSection(goal).goals.push(goal));
  habitEntries.forEach((entry) => getSection(entry.habit).habits.push(entry));

  return [...sections.values()].filter((section) => section.goals.length + section.habits.length);
};

const MAX_COMPACT_TITLE_LENGTH = 16;
const MAX_COMPACT_UNIT_LENGTH = 6;

/** A half-width card has no room for a deadline, a long title or a long amount. */
const fitsCompactCard = ({ title, unit, target, deadline }) =>
  !deadline &&
  title.length <= MAX_COMPACT_TITLE_LENGTH &&
  unit.length <= MAX_COMPACT_UNIT_LENGTH &&
  target < 1000;

const splitIntoGoalRows = (goals, canPairGoals) => {
  const rows = [];

  goals.forEach((goal) => {
    const previousRow = rows.at(-1);
    const isPaired =
      canPairGoals && previousRow?.length === 1 && [previousRow[0], goal].every(fitsCompactCard);

    if (isPaired) previousRow.push(goal);
    else rows.push([goal]);
  });

  return rows;
};

/** Flattens `sections` into list rows of type header, goals (one or two cards) and habit. */
export const buildSectionRows = (sections, { canPairGoals }) =>
  sections.flatMap(({ key, category, goals, habits }) => [
    { type: 'header', key, category, goalCount: goals.length, habitCount: habits.length },
    ...splitIntoGoalRows(goals, canPairGoals).map((rowGoals) => ({
      type: 'goals',
      key: rowGoals[0].id,
      category,
      goals: rowGoals,
    })),
    ...habits.map((entry) => ({ type: 'habit', key: entry.habit.id, entry })),
  ]);
