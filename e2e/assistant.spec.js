const {
  exhaustFreeMessages,
  openAssistant,
  postMessage,
  sendMessage,
} = require('./support/assistant');
const { getBlock } = require('./support/calendar');
const { pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { getDate, getInstant } = require('./support/time');

const LUNCH_MESSAGE = 'add lunch with a colleague tomorrow 1pm';

test('a proposed event exists only after Confirm', async ({ account, openPhone }) => {
  const page = await openAssistant(openPhone, account);

  await sendMessage(page, LUNCH_MESSAGE);
  await expect(page.getByText('New event · not saved yet')).toBeVisible();
  await expect(page.getByText('9 messages left today')).toBeVisible();
  expect(await account.listRecords('event')).toEqual([]);

  await pressButton(page, 'Confirm');
  await pressButton(page, 'View');

  await expect(getBlock(page, 'Lunch with a colleague, 13:00–14:00')).toBeVisible();
  await expect
    .poll(() => account.listRecords('event'))
    .toMatchObject([{ source: 'ai', start: getInstant('13:00', getDate(1)) }]);
});

test('an amendment replaces the pending card', async ({ account, openPhone }) => {
  await postMessage(account, LUNCH_MESSAGE);
  const page = await openAssistant(openPhone, account);

  await pressButton(page, 'Make it 90 min');

  await expect(page.getByText('13:00–14:30', { exact: true })).toBeVisible();
  await expect(page.getByText('Discarded: Lunch with a colleague')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm' })).toHaveCount(1);
});

test('the eleventh free message shows the limit, and is sent after a purchase', async ({
  account,
  openPhone,
}) => {
  await exhaustFreeMessages(account);
  const page = await openAssistant(openPhone, account);

  await sendMessage(page, LUNCH_MESSAGE);
  await expect(page.getByText('That’s all 10 for today')).toBeVisible();

  await pressButton(page, 'See Premium plans');
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await pressButton(page, 'Retry');

  await expect(page.getByText('New event · not saved yet')).toBeVisible();
  await expect(page.getByText('189 messages left today')).toBeVisible();
});

test('a retried message is sent and counted once', async ({ account, openPhone }) => {
  const page = await openAssistant(openPhone, account);
  await page.route('**/ai/messages', (route) => route.abort(), { times: 1 });

  await sendMessage(page, LUNCH_MESSAGE);
  await pressButton(page, 'Retry');

  await expect(page.getByText('9 messages left today')).toBeVisible();
  await expect(page.getByText(LUNCH_MESSAGE)).toHaveCount(1);
});

test('a task update confirmed offline reaches the server later', async ({ account, openPhone }) => {
  await account.createRecord('task', { title: 'Quarterly report', dueDate: getDate() });
  const page = await openAssistant(openPhone, account);
  await sendMessage(page, 'mark the quarterly report as done');
  await expect(page.getByText('Mark as done', { exact: true })).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'Confirm');
  await expect(page.getByText('Task updated')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'done' }]);
  await expect
    .poll(async () => (await account.listRecords('chatMessage')).flatMap(({ actions }) => actions))
    .toMatchObject([{ type: 'update_task', state: 'confirmed' }]);
});

test('a task confirmed and deleted offline stays deleted', async ({ account, openPhone }) => {
  await postMessage(account, 'add a task to call the bank');
  const page = await openAssistant(openPhone, account);
  await expect(page.getByText('New task · not saved yet')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'View');
  await pressButton(page, 'Delete task');
  await expect(page.getByText('Added to your tasks')).toBeVisible();

  const deletePushed = page.waitForResponse(
    (response) => response.url().endsWith('/sync') && response.request().method() === 'POST',
  );
  await page.context().setOffline(false);
  await deletePushed;

  expect(await account.listRecords('task')).toEqual([]);
});

test("a reply's Plan my day opens the preview", async ({ account, openPhone }) => {
  await account.createRecord('task', { title: 'Quarterly report', dueDate: getDate(1) });
  const page = await openAssistant(openPhone, account);

  await sendMessage(page, 'plan my day tomorrow');
  await page.getByTestId('chat-thread').getByRole('button', { name: 'Plan my day' }).click();

  await expect(page.getByText('1 task fits your free time')).toBeVisible();
  expect(await account.listRecords('task')).toMatchObject([{ blockStart: null }]);
});

test("the insight's Plan my day opens the preview", async ({ createAccount, openPhone }) => {
  const account = await createAccount({ plan: 'annual', wakeHour: 0, sleepHour: 0 });
  // More work than any day holds, so the insight is the same at any hour.
  await account.createRecord('task', { title: 'Thesis', dueDate: getDate(), estimateMin: 1440 });
  const page = await openPhone({ account });
  await expect(page.getByText(/^Today is overloaded/)).toBeVisible();

  await pressButton(page, 'Plan my day');

  await expect(page.getByText('Doesn’t fit: Thesis')).toBeVisible();
});

test('older messages load on scrolling up', async ({ createAccount, openPhone }) => {
  const account = await createAccount({ plan: 'annual' });
  await postMessage(account, 'hello there');
  for (let index = 0; index < 20; index += 1) await postMessage(account, 'thanks');
  const page = await openAssistant(openPhone, account);
  await page.getByTestId('chat-thread').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('hello there')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
