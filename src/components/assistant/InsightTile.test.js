import { screen } from '@testing-library/react-native';

import { setLocalState } from '../../repositories/localState';
import { insertSubscription } from '../../testing/chatFixtures';
import { pressLabel } from '../../testing/pressLabel';
import { advanceTime, getCurrentRoute, renderApp, TEST_TODAY } from '../../testing/renderApp';

const INSIGHT = {
  date: TEST_TODAY,
  text: 'You’re free **15:30–17:30**.',
  link: { type: 'plan_day', date: TEST_TODAY },
};
const INSIGHT_TEXT = 'You’re free 15:30–17:30.';

const renderToday = async (seed) => {
  const getInsight = jest.fn(() => ({ data: INSIGHT }));
  return { ...(await renderApp({ seed, routes: { 'GET /ai/insights': getInsight } })), getInsight };
};

test('a free user gets the locked tile, and no request is made', async () => {
  const { user, getInsight } = await renderToday();

  await pressLabel(user, 'Unlock');

  expect(getCurrentRoute().name).toBe('Paywall');
  expect(getInsight).not.toHaveBeenCalled();
});

test('Plan my day opens the preview in Calendar', async () => {
  const { user } = await renderToday(insertSubscription);
  await screen.findByText(INSIGHT_TEXT);

  await pressLabel(user, 'Plan my day');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Calendar',
    params: { date: TEST_TODAY, isPlanning: true },
  });
});

test('an edit does not refetch the insight', async () => {
  const { user, getInsight, server } = await renderToday(insertSubscription);
  await screen.findByText(INSIGHT_TEXT);
  server.routes['POST /sync'] = () => ({ status: 503 });

  await pressLabel(user, '+250 ml');
  await advanceTime(1000);

  expect(getInsight).toHaveBeenCalledTimes(1);
});

test('the insight is refreshed in the next quarter of an hour', async () => {
  const { getInsight } = await renderToday(insertSubscription);
  await screen.findByText(INSIGHT_TEXT);
  getInsight.mockReturnValue({ data: { ...INSIGHT, text: 'Today is overloaded.' } });

  await advanceTime(4 * 60_000);

  expect(await screen.findByText('Today is overloaded.')).toBeOnTheScreen();
});

test("without the server, yesterday's insight stays, without its link", async () => {
  const seed = async (database) => {
    const insight = { ...INSIGHT, date: '2027-01-11' };

    await insertSubscription(database);
    await database.write((transaction) => setLocalState(transaction, 'insight', insight));
  };

  await renderApp({ seed });

  expect(await screen.findByText(INSIGHT_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Last insight')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Plan my day')).toBeNull();
});

test('a failed first load can be tried again', async () => {
  const { user, server } = await renderApp({ seed: insertSubscription });
  await screen.findByText('Couldn’t load today’s insight.');
  server.routes['GET /ai/insights'] = () => ({ data: INSIGHT });

  await pressLabel(user, 'Try again');

  expect(await screen.findByText(INSIGHT_TEXT)).toBeOnTheScreen();
});
