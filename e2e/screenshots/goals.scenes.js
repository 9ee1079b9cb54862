const { NOW, seedActivity, seedGoalsAndHabits, seedLongText } = require('./goalSceneData');
const { expect, test } = require('../support/fixtures');
const { clickButton, openGoalsTab } = require('../support/habits');
const { setNotificationPermission } = require('../support/phone');

const scrollToEnd = async (page) => {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 3000);
};

const clickButtonStartingWith = (page, text) =>
  page.getByRole('button', { name: new RegExp(`^${text}`) }).click();

test('goals and categories', async ({ account, openPhone, capture }) => {
  await seedGoalsAndHabits(account);
  const page = await openPhone({ account, now: NOW });
  await openGoalsTab(page);
  await capture(page, 'goals-tab');

  await clickButtonStartingWith(page, 'Run 100 km');
  await clickButton(page, '+5 km');
  await capture(page, 'goals-stepper');
  await page.getByRole('textbox', { name: 'Current value' }).fill('120');
  await capture(page, 'goals-stepper-error');
  await page.getByRole('textbox', { name: 'Current value' }).fill('43');
  await clickButton(page, 'Edit goal');
  await capture(page, 'goals-editor');
  await clickButton(page, 'Close');

  await clickButton(page, 'Add a goal or habit');
  await capture(page, 'goals-menu');
  await clickButton(page, 'Categories');
  await capture(page, 'goals-categories');
  await clickButton(page, 'Learning');
  await capture(page, 'goals-category-sheet');
});

test('habits', async ({ account, openPhone, capture }) => {
  await seedGoalsAndHabits(account);
  const page = await openPhone({ account, now: NOW });

  await clickButtonStartingWith(page, 'Meditate, streak');
  await capture(page, 'habits-detail');
  await clickButton(page, 'Thursday, 31 December 2026, missed');
  await capture(page, 'habits-day-sheet');
  await page.getByRole('radio', { name: 'Skipped' }).click();
  await clickButton(page, 'Edit habit');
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

  await clickButtonStartingWith(page, 'Last week in review');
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

  await clickButton(page, 'Set a goal');
  await clickButton(page, 'Save');
  await capture(page, 'goals-editor-errors');
  await clickButton(page, 'Close');

  await clickButton(page, 'Weekly review');
  await capture(page, 'review-empty');
  await clickButton(page, 'Back');

  await clickButton(page, 'Add a goal or habit');
  await clickButton(page, 'Categories');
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
  await clickButtonStartingWith(page, 'Save enough');
  await clickButton(page, 'Increase progress');
  await capture(page, 'goals-stepper-long');
  await clickButton(page, 'Save progress');
  await capture(page, 'goals-long-offline');

  await clickButtonStartingWith(page, 'Write three');
  await capture(page, 'habits-detail-long');
  await clickButton(page, 'Back');
  await clickButtonStartingWith(page, 'Swim');
  await capture(page, 'habits-detail-new');
});
