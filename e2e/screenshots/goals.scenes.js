const { NOW, seedActivity, seedGoalsAndHabits, seedLongText } = require('./goalSceneData');
const { pressButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { createHabit, openGoalsTab } = require('../support/habits');
const { setNotificationPermission } = require('../support/phone');

const scrollToEnd = async (page) => {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 3000);
};

const pressButtonStartingWith = (page, text) =>
  page.getByRole('button', { name: new RegExp(`^${text}`) }).click();

test('goals and categories', async ({ account, openPhone, capture }) => {
  await seedGoalsAndHabits(account);
  const page = await openPhone({ account, now: NOW });
  await openGoalsTab(page);
  await capture(page, 'goals-tab');

  await pressButtonStartingWith(page, 'Run 100 km');
  await pressButton(page, '+5 km');
  await capture(page, 'goals-stepper');
  await page.getByRole('textbox', { name: 'Current value' }).fill('120');
  await capture(page, 'goals-stepper-error');
  await page.getByRole('textbox', { name: 'Current value' }).fill('43');
  await pressButton(page, 'Edit goal');
  await expect(page.getByText('Delete goal')).toBeVisible();
  await capture(page, 'goals-editor');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add a goal or habit');
  await capture(page, 'goals-menu');
  await pressButton(page, 'Categories');
  await capture(page, 'goals-categories');
  await pressButton(page, 'Learning');
  await capture(page, 'goals-category-sheet');
});

test('habits', async ({ account, openPhone, capture }) => {
  await seedGoalsAndHabits(account);
  const page = await openPhone({ account, now: NOW });

  await pressButtonStartingWith(page, 'Meditate, streak');
  await capture(page, 'habits-detail');
  await pressButton(page, 'Thursday, 31 December 2026, missed');
  await capture(page, 'habits-day-sheet');
  await page.getByRole('radio', { name: 'Skipped' }).click();
  await pressButton(page, 'Edit habit');
  await expect(page.getByText('Delete habit')).toBeVisible();
  await capture(page, 'habits-editor');
  await setNotificationPermission(page, 'denied');
  await capture(page, 'habits-editor-denied');
});

test('weekly review', async ({ account, openPhone, capture }) => {
  await seedGoalsAndHabits(account);
  await seedActivity(account);
  const page = await openPhone({ account, now: NOW });
  await expect(page.getByText('Last week in review')).toBeVisible();
  await scrollToEnd(page);
  await capture(page, 'review-tiles');

  await pressButtonStartingWith(page, 'Last week in review');
  await capture(page, 'review-week');
  await scrollToEnd(page);
  await capture(page, 'review-week-end');
});

test('empty states and errors', async ({ account, openPhone, capture }) => {
  const page = await openPhone({ account, now: NOW });
  await expect(page.getByText('Every streak starts with day one.')).toBeVisible();
  await scrollToEnd(page);
  await capture(page, 'review-tiles-empty');
  await openGoalsTab(page);
  await capture(page, 'goals-empty');

  await pressButton(page, 'Set a goal');
  await pressButton(page, 'Save');
  await capture(page, 'goals-editor-errors');
  await pressButton(page, 'Close');

  await pressButton(page, 'Weekly review');
  await capture(page, 'review-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add a goal or habit');
  await pressButton(page, 'Categories');
  await capture(page, 'goals-categories-empty');
});

test('long text, offline', async ({ account, openPhone, capture }) => {
  await seedLongText(account);
  const page = await openPhone({ account, now: NOW });
  await expect(page.getByText('0 of 4')).toBeVisible();
  await scrollToEnd(page);
  await capture(page, 'habits-tile-pages');

  await openGoalsTab(page);
  await page.context().setOffline(true);
  await pressButtonStartingWith(page, 'Save enough');
  await pressButton(page, 'Increase progress');
  await capture(page, 'goals-stepper-long');
  await pressButton(page, 'Save progress');
  await capture(page, 'goals-long-offline');

  await pressButtonStartingWith(page, 'Write three');
  await capture(page, 'habits-detail-long');
  await pressButton(page, 'Back');
  await pressButtonStartingWith(page, 'Swim');
  await capture(page, 'habits-detail-new');
});

test('one habit', async ({ account, openPhone, capture }) => {
  await createHabit(account, {
    title: 'Stretch',
    fromDate: '2027-01-04',
    doneDates: ['2027-01-11'],
  });
  const page = await openPhone({ account, now: NOW });
  await expect(page.getByText('Add a habit')).toBeVisible();
  await scrollToEnd(page);
  await capture(page, 'habits-tile-one');
});
