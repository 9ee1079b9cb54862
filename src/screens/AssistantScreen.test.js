import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRecord } from '../repositories/records';
import {
  buildChatMessage,
  buildEventAction,
  insertChatMessage,
  insertSubscription,
} from '../testing/chatFixtures';
import { pressLabel } from '../testing/pressLabel';
import { getCurrentRoute, renderApp, setOnline, TEST_NOW, TEST_TODAY } from '../testing/renderApp';
import { insertRecord } from '../testing/testDatabase';

const neverAnswer = () => new Promise(() => {});

const answerUsage = (remainingMessageCount, dailyMessageLimit = 10) => ({
  data: { remainingMessageCount, dailyMessageLimit },
});

const answerMessage = ({ body: { id, text } }) => {
  const reply = buildChatMessage({ text: 'You have **Yoga**.', createdAt: TEST_NOW });
  const messages = [buildChatMessage({ id, role: 'user', text }), reply];

  return { data: { ...answerUsage(9).data, text: reply.text, messages } };
};

const refuseAtLimit = () => ({ status: 429, data: { code: 'ai_limit_reached' } });

const renderAssistant = ({ routes, seed } = {}) =>
  renderApp({
    route: 'Assistant',
    seed,
    routes: {
      'GET /ai/usage': () => answerUsage(10),
      'POST /ai/messages': answerMessage,
      ...routes,
    },
  });

const sendMessage = async (user, text = 'What’s on?') => {
  await user.paste(await screen.findByLabelText('Message'), text);
  await pressLabel(user, 'Send');
};

const insertProposal = (action) => (database) =>
  insertChatMessage(database, { actions: [action], suggestions: ['Make it 90 min'] });

describe('sending', () => {
  test('a reply appears with the remaining count', async () => {
    const { user } = await renderAssistant();

    await sendMessage(user);

    expect(await screen.findByText('You have Yoga.')).toBeOnTheScreen();
    expect(await screen.findByText('9 messages left today')).toBeOnTheScreen();
  });

  test('the message waits, under the thinking dots, until the outbox is pushed', async () => {
    const postMessage = jest.fn(answerMessage);
    const { user } = await renderAssistant({
      seed: (database) => insertRecord(database, 'task', { title: 'Report' }),
      routes: { 'POST /ai/messages': postMessage },
    });

    await sendMessage(user);

    expect(await screen.findByLabelText('The assistant is thinking')).toBeOnTheScreen();
    expect(postMessage).not.toHaveBeenCalled();
  });

  test('a message that failed is kept after closing, and retried under the same id', async () => {
    const postMessage = jest.fn(answerMessage).mockReturnValueOnce({ status: 503 });
    const { user } = await renderAssistant({ routes: { 'POST /ai/messages': postMessage } });
    await sendMessage(user);
    await screen.findByText('Not sent');
    await pressLabel(user, 'Close');
    await pressLabel(user, 'Assistant');

    await pressLabel(user, 'Retry');

    await screen.findByText('You have Yoga.');
    const [[firstRequest], [secondRequest]] = postMessage.mock.calls;
    expect(secondRequest.body).toEqual(firstRequest.body);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('a message that failed can be removed', async () => {
    const { user } = await renderAssistant({ routes: { 'POST /ai/messages': () => undefined } });
    await sendMessage(user);

    await pressLabel(user, 'Remove');

    expect(await screen.findByText('Try asking')).toBeOnTheScreen();
  });

  test('a message over the length limit is refused and stays in the field', async () => {
    const { user } = await renderAssistant();

    await sendMessage(user, 'a'.repeat(2001));

    expect(screen.getByText('Keep it to 2000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
  });

  test('sending is disabled offline', async () => {
    const { user } = await renderAssistant();
    await user.paste(await screen.findByLabelText('Message'), 'Hello');

    await setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test("the mic button points to the keyboard's dictation key", async () => {
    const { user } = await renderAssistant();

    await pressLabel(user, 'Dictate');

    expect(screen.getByText(/microphone key on your keyboard/)).toBeOnTheScreen();
  });
});

describe('the daily limit', () => {
  test('a free user gets a link to the Paywall, which returns to the chat', async () => {
    const getUsage = jest.fn(() => answerUsage(0)).mockReturnValueOnce(answerUsage(1));
    const { user } = await renderAssistant({
      routes: { 'GET /ai/usage': getUsage, 'POST /ai/messages': refuseAtLimit },
    });
    await sendMessage(user);

    await pressLabel(user, 'See Premium plans');
    expect(getCurrentRoute().name).toBe('Paywall');

    await pressLabel(user, 'Close');
    expect(getCurrentRoute().name).toBe('Assistant');
  });

  test('a Premium user is offered no plans', async () => {
    const { user } = await renderAssistant({
      seed: insertSubscription,
      routes: { 'GET /ai/usage': () => answerUsage(0, 200), 'POST /ai/messages': refuseAtLimit },
    });

    await sendMessage(user);

    expect(await screen.findByText('That’s all 200 for today')).toBeOnTheScreen();
    expect(screen.queryByText('See Premium plans')).toBeNull();
  });
});

describe('proposals', () => {
  test("View opens a confirmed event's day", async () => {
    const action = buildEventAction();
    const { user } = await renderAssistant({
      seed: insertProposal(action),
      routes: { [`POST /ai/actions/${action.id}/confirm`]: neverAnswer },
    });

    await pressLabel(user, 'Confirm');
    await pressLabel(user, 'View');

    expect(getCurrentRoute()).toMatchObject({ name: 'Calendar', params: { date: '2027-01-13' } });
  });

  test('a refused confirmation removes the event again and says why', async () => {
    const action = buildEventAction();
    const refuse = () => ({ status: 409, data: { code: 'action_already_resolved' } });
    const { user, database } = await renderAssistant({
      seed: insertProposal(action),
      routes: { [`POST /ai/actions/${action.id}/confirm`]: refuse },
    });

    await pressLabel(user, 'Confirm');

    expect(await screen.findByText('That suggestion was already answered.')).toBeOnTheScreen();
    expect(await getRecord(database, 'event', action.id)).toBeNull();
  });

  test('Discard collapses the card and withdraws its amendments', async () => {
    const { user } = await renderAssistant({ seed: insertProposal(buildEventAction()) });
    await screen.findByText('Make it 90 min');

    await pressLabel(user, 'Discard');

    expect(await screen.findByText('Discarded: Lunch with Priya')).toBeOnTheScreen();
    expect(screen.queryByText('Make it 90 min')).toBeNull();
  });

  test('an amendment chip sends its text', async () => {
    const { user } = await renderAssistant({ seed: insertProposal(buildEventAction()) });

    await pressLabel(user, 'Make it 90 min');

    expect(await screen.findByLabelText('You: Make it 90 min')).toBeOnTheScreen();
  });
});

test('Plan my day opens the preview in Calendar', async () => {
  const { user } = await renderAssistant();

  await pressLabel(user, 'Plan my day');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Calendar',
    params: { date: TEST_TODAY, isPlanning: true },
  });
});

test('a long thread loads one page at a time', async () => {
  const seed = async (database) => {
    for (let index = 0; index < 100; index += 1) await insertChatMessage(database);
  };
  await renderAssistant({ seed });
  const thread = await screen.findByTestId('chat-thread');
  expect(thread.props.data).toHaveLength(30);

  fireEvent(thread, 'endReached');

  await waitFor(() => expect(screen.getByTestId('chat-thread').props.data).toHaveLength(60));
});
