import { screen, waitFor } from '@testing-library/react-native';

import { getUser } from '../repositories/users';
import { advanceTime, getCurrentRoute, renderApp, setOnline } from '../testing/renderApp';

const renderProfile = async (options) => {
  const app = await renderApp({ route: 'Settings', user: { displayName: 'Maya' }, ...options });
  const press = async (name) => app.user.press(await screen.findByRole('button', { name }));

  await press('Profile, Maya');
  return { ...app, press };
};

test('Save stores the name and returns to Settings without a prompt', async () => {
  const { user, press } = await renderProfile();

  await user.paste(screen.getByLabelText('Name'), 'Maya Lindqvist');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Profile, Maya Lindqvist' })).toBeOnTheScreen();
});

test('Keep editing keeps the typed name', async () => {
  const { user, press } = await renderProfile();

  await user.paste(screen.getByLabelText('Name'), 'Maya L');
  await press('Back');
  await press('Keep editing');
  await advanceTime(500);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya L');
});

test('Discard changes leaves without saving, once the sheet has closed', async () => {
  const { user, press, database } = await renderProfile();

  await user.paste(screen.getByLabelText('Name'), 'Maya L');
  await press('Back');
  await press('Discard changes');
  expect(getCurrentRoute().name).toBe('Profile');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Settings'));
  expect((await getUser(database)).displayName).toBe('Maya');
});

test('the photo cannot be changed while offline', async () => {
  await renderProfile();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

test('a photo that the server refuses is reported', async () => {
  const { press } = await renderProfile({
    services: { avatarPicker: { pickAvatar: async () => 'not an image' } },
    routes: { 'PUT /account/avatar': () => ({ status: 422, data: { code: 'invalid_image' } }) },
  });

  await press('Add photo');

  expect(await screen.findByText(/isn’t a photo we can use/)).toBeOnTheScreen();
});
