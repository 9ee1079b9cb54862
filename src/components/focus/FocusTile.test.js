import { screen } from '@testing-library/react-native';

import FocusControls from './FocusControls';
import { findButton } from '../../testing/findButton';
import { advanceTime, renderApp } from '../../testing/renderApp';

jest.mock('./FocusControls', () => jest.fn(jest.requireActual('./FocusControls').default));

test('a tick of the countdown does not render the controls again', async () => {
  const { user } = await renderApp();
  await user.press(await findButton('Start'));
  await findButton('Pause');
  await advanceTime(5000);
  FocusControls.mockClear();

  await advanceTime(10_000);

  expect(screen.getByText(/^24:4\d$/)).toBeOnTheScreen();
  expect(FocusControls).not.toHaveBeenCalled();
});
