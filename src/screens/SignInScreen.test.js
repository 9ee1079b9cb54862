import { screen } from '@testing-library/react-native';

import { createFakeAppleAuth } from '../../dev/fakeAppleAuth';
import { renderApp, setOnline, TEST_PASSWORD } from '../testing/renderApp';
import { buildUser } from '../testing/testDatabase';

const { email: EMAIL } = buildUser();

const submitSignIn = async (user, password) => {
  await user.paste(screen.getByLabelText('Email'), EMAIL);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
};

test('the right password opens Today', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await submitSignIn(user, TEST_PASSWORD);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a wrong password shows the message of the server', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await submitSignIn(user, 'wrong password');

  expect(await screen.findByText('The email or password is wrong.')).toBeOnTheScreen();
});

test('an empty form shows an error under each field', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Enter your email')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('an unreachable server is reported as being offline', async () => {
  const routes = { 'POST /auth/signin': () => undefined };
  const { user } = await renderApp({ isSignedIn: false, routes });

  await submitSignIn(user, TEST_PASSWORD);

  expect(await screen.findByText(/You.re offline/)).toBeOnTheScreen();
});

test('going offline shows the banner and disables sending', async () => {
  await renderApp({ isSignedIn: false });

  await setOnline(false);

  expect(screen.getByText(/You.re offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('Show password reveals the password', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

describe('Sign in with Apple', () => {
  const pressAppleButton = async (appleAuth) => {
    const { user } = await renderApp({ isSignedIn: false, services: { appleAuth } });
    await user.press(screen.getByRole('button', { name: 'Sign in with Apple' }));
  };

  test('is hidden where it is unavailable', async () => {
    await renderApp({ isSignedIn: false });

    expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
  });

  test('opens onboarding for a new account', async () => {
    await pressAppleButton(createFakeAppleAuth({ identityToken: 'token', nonce: 'nonce' }));

    expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
  });

  test('reports a failure of the system dialog', async () => {
    const requestCredential = () => Promise.reject(new Error('The authorization attempt failed'));

    await pressAppleButton({ ...createFakeAppleAuth(null), requestCredential });

    expect(await screen.findByText(/Sign in with Apple didn’t finish/)).toBeOnTheScreen();
  });
});
