/** Fictional goals, habits and activity around Tuesday 12 January 2027. */
const { createHabit, listDates, MONDAY_TO_FRIDAY } = require('../support/habits');
const { getInstant } = require('../support/time');

const NOW = getInstant('09:41', '2027-01-12');

const MEDITATION_GAP_INDEXES = [1, 5, 9, 10, 38, 41, 42, 46, 53, 62, 69, 70, 84];

const seedHabits = async (account, { health, learning, mindfulness }) => {
  await createHabit(account, {
    title: 'Meditate',
    categoryId: mindfulness.id,
    reminderTime: '07:30',
    fromDate: '2026-10-08',
    doneDates: listDates('2026-10-08', 97).filter(
      (_, index) => !MEDITATION_GAP_INDEXES.includes(index),
    ),
    skippedDates: ['2026-12-09'],
  });
  await createHabit(account, {
    title: 'Read 20 pages',
    categoryId: learning.id,
    fromDate: '2026-12-21',
    doneDates: [...listDates('2026-12-21', 14), ...listDates('2027-01-05', 7)],
  });
  await createHabit(account, {
    title: 'Morning run',
    categoryId: health.id,
    daysOfWeek: MONDAY_TO_FRIDAY,
    fromDate: '2026-12-28',
    doneDates: [
      ...listDates('2026-12-28', 5),
      '2027-01-04',
      ...listDates('2027-01-06', 3),
      '2027-01-11',
    ],
  });
};

const seedGoalsAndHabits = async (account) => {
  const createCategory = (name, colour) => account.createRecord('category', { name, colour });
  const health = await createCategory('Health', 'green');
  const learning = await createCategory('Learning', 'violet');
  const mindfulness = await createCategory('Mindfulness', 'teal');

  await account.createRecords('goal', [
    {
      title: 'Run 100 km in January',
      categoryId: health.id,
      current: 38,
      target: 100,
      unit: 'km',
      deadline: '2027-01-31',
    },
    { title: 'Read 12 books', categoryId: learning.id, current: 3, target: 12, unit: 'books' },
    { title: 'Spanish A2', categoryId: learning.id, current: 30, target: 30 },
  ]);
  await seedHabits(account, { health, learning, mindfulness });
};

const seedLongText = async (account) => {
  const category = await account.createRecord('category', {
    name: 'Things I keep promising my grandmother',
    colour: 'red',
  });

  await account.createRecord('goal', {
    title: 'Save enough for the deposit on the little house by the lake with the red door',
    categoryId: category.id,
    current: 1234567.25,
    target: 25000000,
    unit: 'Norwegian kroner',
    deadline: '2027-01-02',
  });
  await createHabit(account, {
    title: 'Write three honest pages in the notebook before looking at any screen',
    fromDate: '2023-09-01',
    doneDates: listDates('2023-09-01', 1228),
    skippedDates: ['2027-01-11'],
  });
  await createHabit(account, { title: 'Swim', daysOfWeek: [1, 3, 5, 6], fromDate: '2027-01-08' });
  for (const title of ['Floss', 'Stretch', 'Walk']) {
    await createHabit(account, { title, fromDate: '2027-01-12' });
  }
};

/** Returns `counts[index]` records for each day from 28 December, built from that day's noon. */
const repeatPerDay = (counts, buildFields) =>
  listDates('2026-12-28', counts.length).flatMap((date, index) =>
    Array(counts[index]).fill(buildFields(getInstant('12:00', date))),
  );

const seedActivity = async (account) => {
  const tasks = repeatPerDay([3, 4, 3, 2, 2, 2, 2, 4, 6, 3, 5, 3, 1, 1], (completedAt) => ({
    title: 'Answer mail',
    status: 'done',
    completedAt,
  }));
  const sessions = repeatPerDay([2, 3, 2, 2, 0, 2, 1, 3, 5, 2, 4, 3, 0, 0], (startedAt) => ({
    state: 'finished',
    plannedMin: 25,
    actualSec: 1500,
    startedAt,
  }));
  const waterLogs = repeatPerDay([8, 8, 8, 9, 8, 7, 8, 8, 9, 7, 8, 8, 6, 7], (loggedAt) => ({
    amountMl: 250,
    loggedAt,
  }));

  await account.createRecords('task', tasks);
  await account.createRecords('focusSession', sessions);
  await account.createRecords('waterLog', waterLogs);
};

module.exports = { NOW, seedActivity, seedGoalsAndHabits, seedLongText };
