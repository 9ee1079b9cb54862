const { buildEvent, dragVertically, getBlock, openDayView } = require('./support/calendar');
const { pickTime, pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { getDate, getInstant, TIMEZONE } = require('./support/time');

const DAILY = { recurrenceRule: 'FREQ=DAILY', recurrenceTimezone: TIMEZONE };

const listBlockStarts = async (account) => {
  const tasks = await account.listRecords('task');
  return Object.fromEntries(tasks.map(({ title, blockStart }) => [title, blockStart]));
};

for (const isOffline of [false, true]) {
  const connection = isOffline ? 'offline' : 'online';

  test(`a recurring event asks what a change applies to, ${connection}`, async ({
    account,
    openPhone,
  }) => {
    const series = buildEvent('Yoga', '11:00', '12:00', { date: getDate(-3), ...DAILY });
    await account.createRecord('event', series);
    const page = await openPhone({ account, now: getInstant('09:41') });
    await openDayView(page);
    await expect(getBlock(page, 'Yoga')).toBeVisible();
    await page.context().setOffline(isOffline);

    await dragVertically(page, getBlock(page, 'Yoga'), 60);
    await pressButton(page, 'This event');
    await getBlock(page, 'Yoga, 12:00–13:00').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Pilates');
    await pressButton(page, 'Save');
    await pressButton(page, 'All events');
    await expect(getBlock(page, 'Pilates, 12:00–13:00')).toBeVisible();

    await page.context().setOffline(false);
    await expect
      .poll(() => account.listRecords('eventException'))
      .toMatchObject([
        { title: 'Pilates', originalStart: getInstant('11:00'), start: getInstant('12:00') },
      ]);
    expect(await account.listRecords('event')).toMatchObject([
      { title: 'Pilates', start: series.start },
    ]);
  });

  test(`Plan my day writes only on Confirm and one Undo reverts it, ${connection}`, async ({
    account,
    openPhone,
  }) => {
    await account.createRecord('event', buildEvent('Review', '10:00', '11:00'));
    await account.createRecords('task', [
      { title: 'Invoice', priority: 'high', dueDate: getDate() },
      { title: 'Flights', priority: 'medium', dueDate: getDate(-2) },
      { title: 'Books', priority: 'low', dueDate: getDate() },
      { title: 'Essay', priority: 'low', dueDate: getDate(), estimateMin: 180 },
    ]);
    const unscheduled = { Invoice: null, Flights: null, Books: null, Essay: null };
    const page = await openPhone({ account, now: getInstant('09:41') });
    await openDayView(page);
    await expect(page.getByRole('button', { name: 'Schedule Essay' })).toBeAttached();
    await page.context().setOffline(isOffline);

    await pressButton(page, 'Plan my day');
    await pickTime(page, 'Plan until', '13:00');
    await expect(page.getByText('Doesn’t fit: Essay')).toBeVisible();
    await pressButton(page, 'Leave out Books');
    await expect(page.getByText('2 tasks fit your free time')).toBeVisible();
    expect(await listBlockStarts(account)).toEqual(unscheduled);

    await pressButton(page, 'Confirm');
    await expect(getBlock(page, 'Flights, 11:35–12:05, Task')).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(getBlock(page, '(Invoice|Flights)')).toHaveCount(0);

    await pressButton(page, 'Plan my day');
    await pressButton(page, 'Confirm');
    await page.context().setOffline(false);
    await expect
      .poll(() => listBlockStarts(account))
      .toMatchObject({ Invoice: getInstant('11:00'), Flights: getInstant('11:35') });
  });
}

test('this and following splits a series on the server', async ({ account, openPhone }) => {
  const series = buildEvent('Yoga', '11:00', '12:00', { date: getDate(-3), ...DAILY });
  const { id } = await account.createRecord('event', series);
  const page = await openPhone({ account, now: getInstant('09:41') });
  await openDayView(page);

  await dragVertically(page, getBlock(page, 'Yoga'), 60);
  await pressButton(page, 'This and following events');

  const recurrenceRule = `FREQ=DAILY;UNTIL=${getDate(-1).replaceAll('-', '')}T235959`;
  await expect
    .poll(() => account.listRecords('event'))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id, recurrenceRule }),
        expect.objectContaining({ ...DAILY, start: getInstant('12:00') }),
      ]),
    );
});
