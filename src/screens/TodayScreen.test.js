import { screen } from '@testing-library/react-native';

import { renderApp } from '../testing/renderApp';

test('+250 ml adds a glass to the meter', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: '+250 ml' }));

  expect(await screen.findByLabelText('Water, 250 of 2000 ml')).toBeOnTheScreen();
});
