import { screen } from '@testing-library/react-native';

import { FAKE_RESET_CODE } from '../../dev/fakeAuthApi';
import { renderApp } from '../testing/renderApp';
import { buildUser } from '../testing/testDatabase';

const { email: EMAIL } = buildUser();

const requestResetCode = async (routes) => {
  const params = { email: EMAIL };
  const { user } = await renderApp({ isSignedIn: false, route: 'ForgotPassword', params, routes });

  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Check your email');
  return user;
};

const submitReset = async (user, resetCode) => {
  await user.paste(screen.getByLabelText('Code'), resetCode);
  await user.paste(screen.getByLabelText('New password'), 'a brand new password');
  await user.press(screen.getByRole('button', { name: 'Set new password' }));
};

test('the mailed code signs the user in', async () => {
  const user = await requestResetCode();

  await submitReset(user, FAKE_RESET_CODE);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a wrong code shows the message of the server and keeps the new password', async () => {
  const user = await requestResetCode();

  await submitReset(user, '00000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a brand new password');
});

test('Send a new code requests another mail to the same address', async () => {
  const handleForgot = jest.fn(() => ({ status: 204 }));
  const user = await requestResetCode({ 'POST /auth/forgot': handleForgot });

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  expect(handleForgot.mock.calls.map(([{ body }]) => body.email)).toEqual([EMAIL, EMAIL]);
});
