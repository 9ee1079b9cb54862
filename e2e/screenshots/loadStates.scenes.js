const { getButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { enableReadFaults, READ_FAULTS, setReadFault } = require('../support/readFaults');
const { getInstant } = require('../support/time');

const openTab = (page, name) => page.getByRole('tab', { name }).click();

for (const [stateName, fault] of Object.entries(READ_FAULTS)) {
  test(stateName, async ({ account, openPhone, capture }) => {
    const page = await openPhone({ account, now: getInstant('23:30') });
    await expect(getButton(page, 'Add your first task')).toBeVisible();
    await enableReadFaults(page);
    await expect(getButton(page, 'Start a habit')).toBeVisible();

    // Today reads its tiles again at midnight.
    await setReadFault(page, fault);
    await page.clock.fastForward('31:00');
    await capture(page, `today-${stateName}`);

    await openTab(page, 'Tasks');
    await capture(page, `tasks-${stateName}`);

    await openTab(page, 'Calendar');
    await capture(page, `calendar-month-${stateName}`);
    await page.getByRole('radio', { name: 'Day' }).click();
    await capture(page, `calendar-day-${stateName}`);

    await openTab(page, 'Goals');
    await capture(page, `goals-${stateName}`);

    await getButton(page, 'Assistant').click();
    await capture(page, `assistant-${stateName}`);
  });
}
