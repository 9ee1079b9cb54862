const { fillField, pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { openGoalsTab } = require('./support/habits');

const RUN_GOAL = { title: 'Run', target: 100, current: 38, unit: 'km' };

test('a first goal and its category are created offline and then sync', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await openGoalsTab(page);
  await page.context().setOffline(true);

  await pressButton(page, 'Set a goal');
  await fillField(page, 'Title', 'Run a marathon');
  await fillField(page, 'Target', '42,2');
  await fillField(page, 'Unit', 'km');
  await pressButton(page, 'New category');
  await fillField(page, 'Name', 'Health');
  await pressButton(page, 'Save category');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Health' })).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => account.listRecords('goal'))
    .toMatchObject([{ target: 42.2, unit: 'km', categoryId: expect.any(String) }]);
});

test('the stepper stops at the target and the goal shows Completed', async ({
  account,
  openPhone,
}) => {
  await account.createRecord('goal', { ...RUN_GOAL, current: 94.5 });
  const page = await openPhone({ account });
  await openGoalsTab(page);

  await pressButton(page, 'Run, 94.5 of 100 km, 95%');
  await pressButton(page, '+10 km');
  await pressButton(page, 'Save progress');

  await expect(page.getByRole('button', { name: 'Run, 100 of 100 km, Completed' })).toBeVisible();
  await expect.poll(() => account.listRecords('goal')).toMatchObject([{ current: 100 }]);
});

test('a rename keeps progress that another device saved while the editor was open', async ({
  account,
  openPhone,
}) => {
  const goal = await account.createRecord('goal', RUN_GOAL);
  const page = await openPhone({ account });
  await openGoalsTab(page);
  await pressButton(page, 'Run, 38 of 100 km, 38%');
  await pressButton(page, 'Edit goal');
  await fillField(page, 'Title', 'Run in January');

  await account.updateRecord('goal', goal.id, { target: 100, current: 50 });
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Run in January, 50 of 100 km' })).toBeVisible();
});

test('the goals of a deleted category move to Uncategorised', async ({ account, openPhone }) => {
  const category = await account.createRecord('category', { name: 'Health', colour: 'green' });
  await account.createRecord('goal', { ...RUN_GOAL, categoryId: category.id });
  const page = await openPhone({ account });
  await openGoalsTab(page);

  await pressButton(page, 'Add a goal or habit');
  await pressButton(page, 'Categories');
  await pressButton(page, 'Health');
  await pressButton(page, 'Delete category');
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Uncategorised' })).toBeVisible();
  await expect.poll(() => account.listRecords('category')).toEqual([]);
  expect(await account.listRecords('goal')).toHaveLength(1);
});
