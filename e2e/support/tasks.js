const { expect } = require('@playwright/test');

const { pickTime } = require('./controls');

const openTasksTab = async (page) => {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await expect(page.getByRole('textbox', { name: 'Search tasks' })).toBeVisible();
};

/** The accessible name of a row in the task list is its title, its priority, then its details. */
const getTaskRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}, `) });

const setBlockTimes = async (page, start, end) => {
  await pickTime(page, 'Start', start);
  await pickTime(page, 'End', end);
};

module.exports = {
  getTaskRow,
  openTasksTab,
  setBlockTimes,
};
