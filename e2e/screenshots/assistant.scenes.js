const {
  exhaustFreeMessages,
  openAssistant,
  postMessage,
  sendMessage,
} = require('../support/assistant');
const { fillField, pressButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { getDate } = require('../support/time');

const LONG_TASK_MESSAGE =
  'Remind me to collect the signed venue contract and the revised catering estimate from ' +
  'the Hohenberg-Lindqvist office every Monday at 9am, high priority';

test('empty, dictating, thinking and not sent', async ({ account, openPhone, capture }) => {
  const page = await openAssistant(openPhone, account);
  await expect(page.getByText('10 messages left today')).toBeVisible();
  await capture(page, 'assistant-empty');

  await pressButton(page, 'Dictate');
  await capture(page, 'assistant-dictation');

  const heldRoutes = [];
  await page.route('**/ai/messages', (route) => heldRoutes.push(route));
  await sendMessage(page, 'Add lunch with Priya tomorrow 1pm');
  await capture(page, 'assistant-thinking');

  await expect.poll(() => heldRoutes).toHaveLength(1);
  await heldRoutes[0].abort();
  await expect(page.getByText('Not sent')).toBeVisible();
  await capture(page, 'assistant-not-sent');
});

test('proposals', async ({ account, openPhone, capture }) => {
  await account.createRecord('task', { title: 'Prepare sprint demo', dueDate: getDate() });
  const { actions } = await postMessage(account, 'Dentist on Thursday at 3, for 45 min');
  await account.request('POST', `/ai/actions/${actions[0].id}/confirm`);
  await postMessage(account, 'Add lunch with Priya tomorrow 1pm');
  const page = await openAssistant(openPhone, account);
  await expect(page.getByText('Added to your calendar')).toBeVisible();
  await capture(page, 'assistant-proposals');

  await pressButton(page, 'Discard');
  await sendMessage(page, 'Move the sprint demo to Friday at 3pm');
  await expect(page.getByText('Task change · not saved yet')).toBeVisible();
  await capture(page, 'assistant-task-update');

  await sendMessage(page, LONG_TASK_MESSAGE);
  await expect(page.getByText('6 messages left today')).toBeVisible();
  await fillField(page, 'Message', LONG_TASK_MESSAGE);
  await capture(page, 'assistant-long-text');
});

test('daily limit and offline', async ({ account, openPhone, capture }) => {
  await exhaustFreeMessages(account);
  const page = await openAssistant(openPhone, account);
  await sendMessage(page, 'Move the demo prep to 3pm');
  await expect(page.getByText('That’s all 10 for today')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByLabel('Dictate')).toBeDisabled();
  await capture(page, 'assistant-offline');

  await page.context().setOffline(false);
  await capture(page, 'assistant-limit');
});

test('insight', async ({ createAccount, openPhone, capture }) => {
  const account = await createAccount({ plan: 'annual', wakeHour: 0, sleepHour: 0 });
  await account.createRecord('task', { title: 'Send Q1 budget', dueDate: getDate(-1) });
  const page = await openPhone({ account });
  await page.getByRole('button', { name: 'Plan my day' }).hover();
  await page.mouse.wheel(0, 2000);
  await capture(page, 'insight');

  await account.request('POST', '/dev/subscription', { plan: 'free' });
  await page.getByRole('button', { name: 'Unlock' }).waitFor();
  await capture(page, 'insight-locked');
});
