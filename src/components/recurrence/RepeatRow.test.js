import { screen } from '@testing-library/react-native';

import { renderApp, TEST_TODAY } from '../../testing/renderApp';

const findControl = (role, name) => screen.findByRole(role, { name });

const openRepeatSheet = async () => {
  const { user } = await renderApp({
    route: 'TaskEditor',
    params: { initialValues: { dueDate: TEST_TODAY } },
  });
  const press = async (role, name) => user.press(await findControl(role, name));

  await press('button', 'Repeat, Never');
  return { user, press };
};

test('a preset follows from the due date', async () => {
  const { press } = await openRepeatSheet();

  await press('radio', 'Every Tuesday');

  expect(await findControl('button', 'Repeat, Every Tuesday')).toBeOnTheScreen();
});

test('a custom rule combines an interval and weekdays', async () => {
  const { press } = await openRepeatSheet();

  await press('radio', 'Custom');
  await press('button', 'Increase Repeat interval');
  await press('checkbox', 'Thursday');
  await press('button', 'Done');

  expect(await findControl('button', 'Repeat, Every 2 weeks on Tue, Thu')).toBeOnTheScreen();
});

test('an end before the first occurrence is refused', async () => {
  const { user, press } = await openRepeatSheet();

  await press('radio', 'Custom');
  await press('button', 'End date, Never');
  await user.paste(await screen.findByLabelText('Date (YYYY-MM-DD)'), '2027-01-11');
  await user.press(screen.getAllByRole('button', { name: 'Done' })[0]);

  expect(await screen.findByText('Choose an end date on or after Tue 12 Jan')).toBeOnTheScreen();
});
