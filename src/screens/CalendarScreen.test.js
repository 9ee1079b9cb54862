import { act, screen, within } from '@testing-library/react-native';

import { MOTION } from '../constants/theme';
import { buildBlock, buildTimes, insertDueTask, insertEvent } from '../testing/calendarFixtures';
import { advanceTime, renderApp, TEST_TODAY } from '../testing/renderApp';
import { runAccessibilityAction } from '../testing/runAccessibilityAction';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';

const renderDay = (seed, params) =>
  renderApp({ route: 'Calendar', params: { date: TEST_TODAY, ...params }, seed });

const findBlock = async (name) =>
  within(await screen.findByTestId('timeline')).findByRole('button', { name });

test('a tapped date opens its day, and the agenda then shows that date', async () => {
  const { user } = await renderApp({
    route: 'Calendar',
    seed: (database) => insertEvent(database, buildTimes('11:00', '12:00', '2027-01-20')),
  });

  await user.press(await screen.findByLabelText('Wednesday, 20 January, has events'));
  expect(await findBlock('Review, 11:00–12:00, Event')).toBeOnTheScreen();

  await user.press(screen.getByRole('radio', { name: 'Month' }));
  expect(await screen.findByLabelText('Review, 11:00–12:00, Event · 1 hour')).toBeOnTheScreen();
});

const openDay = async (user, label) => {
  await user.press(await screen.findByRole('button', { name: label }));
  await screen.findByTestId('timeline');
};

const openMonth = (user) => user.press(screen.getByRole('radio', { name: 'Month' }));

test('a second day opens without the blocks of the first', async () => {
  const { user } = await renderApp({ route: 'Calendar', seed: insertEvent });
  await openDay(user, /^Tuesday, 12 January/);
  await openMonth(user);

  await openDay(user, 'Wednesday, 20 January');

  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
});

test('a day offers no slot to press while it loads', async () => {
  const { user, database } = await renderApp({ route: 'Calendar' });
  const dateCell = await screen.findByRole('button', { name: 'Wednesday, 20 January' });
  jest.spyOn(database, 'selectRows').mockReturnValue(new Promise(() => {}));

  await user.press(dateCell);
  await screen.findByTestId('timeline', { includeHiddenElements: true });

  expect(screen.queryByTestId('timeline-grid', { includeHiddenElements: true })).toBeNull();
});

test('Month view shows the changes that were made while Day view was open', async () => {
  const { user, database } = await renderApp({ route: 'Calendar' });
  await openDay(user, 'Wednesday, 20 January');
  await act(() => insertEvent(database, buildTimes('11:00', '12:00', '2027-01-28')));

  await openMonth(user);

  expect(await screen.findByLabelText('Thursday, 28 January, has events')).toBeOnTheScreen();
});

test('Month view follows Day view into another month', async () => {
  const { user } = await renderApp({ route: 'Calendar', now: '2027-03-10T09:00:00.000Z' });
  await openDay(user, 'Wednesday, 31 March');
  await openDay(user, 'Friday, 2 April');

  await openMonth(user);

  expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
});

test('a month beyond the adjacent ones shows its own dates and dots', async () => {
  const { user } = await renderApp({
    route: 'Calendar',
    seed: (database) => insertEvent(database, buildTimes('11:00', '12:00', '2026-09-15')),
  });

  for (let stepCount = 0; stepCount < 4; stepCount += 1) {
    await user.press(await screen.findByRole('button', { name: 'Previous month' }));
  }

  expect(await screen.findByLabelText(/^Tuesday, 15 September.*has events$/)).toBeOnTheScreen();
});

test('the adjacent months are hidden from screen readers', async () => {
  await renderApp({ route: 'Calendar' });
  await screen.findByLabelText('Monday, 15 February', { includeHiddenElements: true });

  expect(screen.queryByLabelText('Monday, 15 February')).toBeNull();
});

describe('a checkbox of the agenda', () => {
  const pressCheckbox = async (write) => {
    const { user, database } = await renderApp({ route: 'Calendar', seed: insertDueTask });
    const checkbox = await screen.findByRole('checkbox', { name: 'Complete Report' });
    jest.spyOn(database, 'write').mockImplementation(write);

    await user.press(checkbox);
    return checkbox;
  };

  test('is checked before its write ends', async () => {
    const checkbox = await pressCheckbox(() => new Promise(() => {}));

    expect(checkbox).toBeChecked();
  });

  test('is unchecked again after its write fails', async () => {
    const checkbox = await pressCheckbox(() => Promise.reject(new Error('Disk full')));

    await advanceTime(MOTION.rowCollapseDelayMs);

    expect(checkbox).not.toBeChecked();
  });
});

test('a day that was opened as today gives way to the next one at midnight', async () => {
  await renderApp({
    route: 'Calendar',
    params: { date: TEST_TODAY },
    now: `${TEST_TODAY}T23:59:00.000Z`,
  });
  await screen.findByRole('heading', { name: /^Tue.* 12 Jan/ });

  await advanceTime(2 * 60_000);

  expect(await screen.findByRole('heading', { name: /^Wed.* 13 Jan/ })).toBeOnTheScreen();
});

test('a long agenda shows the most urgent tasks first and the rest on request', async () => {
  const { user } = await renderApp({
    route: 'Calendar',
    seed: async (database) => {
      await insertDueTask(database, { title: 'Tidy up', priority: 'low' });
      for (let index = 0; index < 20; index += 1) await insertDueTask(database);
    },
  });
  const moreButton = await screen.findByLabelText('Show more (1)');
  expect(screen.queryByText('Tidy up')).toBeNull();

  await user.press(moreButton);

  expect(screen.getByText('Tidy up')).toBeOnTheScreen();
});

test('the now line follows the clock', async () => {
  await renderDay();
  const nowLine = await screen.findByTestId('now-line', { includeHiddenElements: true });

  await advanceTime(60_000);

  expect(nowLine).toHaveTextContent('09:42');
});

test('a screen-reader action moves a block by 15 minutes', async () => {
  await renderDay(insertEvent);

  runAccessibilityAction(await findBlock(/^Review/), 'moveLater');

  expect(await findBlock('Review, 11:15–12:15, Event')).toBeOnTheScreen();
});

test('the block of a task that the user may not edit cannot be moved or resized', async () => {
  await renderDay(async (database) => {
    const { team, membership } = await insertTeam(database, { role: 'member' });
    const fields = { title: 'Audit', assigneeId: membership.id, ...buildBlock('11:00', '12:00') };
    await insertTeamTask(database, team, fields);
  });

  const block = await findBlock(/^Audit/);

  expect(block.props.accessibilityActions).toBeUndefined();
  expect(screen.queryByTestId('resize-handle Audit')).toBeNull();
});

test('the route opens Plan my day, and Discard leaves the task unscheduled', async () => {
  const { user } = await renderDay(insertDueTask, { isPlanning: true });
  expect(await findBlock('Report, 09:45–10:15, Preview')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Discard' }));

  expect(await screen.findByRole('button', { name: 'Schedule Report' })).toBeOnTheScreen();
});

test('a block that was left out of the plan can be put back', async () => {
  const { user } = await renderDay(insertDueTask, { isPlanning: true });

  await user.press(await screen.findByRole('button', { name: 'Leave out Report' }));
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Put back 1 left out' }));
  expect(screen.getByText('1 task fits your free time')).toBeOnTheScreen();
});

test('Up next shows a running event as now', async () => {
  await renderApp({ seed: (database) => insertEvent(database, buildTimes('09:30', '10:00')) });

  expect(await screen.findByRole('button', { name: 'Review, 09:30–10:00' })).toBeOnTheScreen();
  expect(screen.getByText('Now')).toBeOnTheScreen();
});
