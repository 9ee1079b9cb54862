import { screen } from '@testing-library/react-native';

import { renderApp, TEST_PASSWORD } from '../testing/renderApp';
import { buildUser } from '../testing/testDatabase';

const submitSignUp = async ({ email, password = TEST_PASSWORD }) => {
  const { user } = await renderApp({ isSignedIn: false, route: 'SignUp', params: { email } });

  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(screen.getByRole('button', { name: 'Create account' }));
};

test('a new account opens onboarding', async () => {
  await submitSignUp({ email: 'ada@example.com' });

  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
});

test('a short password is refused with the minimum length', async () => {
  await submitSignUp({ email: 'ada@example.com', password: 'short' });

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('an email that has an account shows the message of the server', async () => {
  await submitSignUp({ email: buildUser().email });

  expect(await screen.findByText('This email already has an account.')).toBeOnTheScreen();
});
