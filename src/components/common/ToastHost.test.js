import { act, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import ToastHost from './ToastHost';
import { MOTION } from '../../constants/theme';
import { showToast } from '../../services/toast';
import { renderComponent } from '../../testing/renderComponent';

const Hosts = ({ hasModal }) => (
  <>
    <ToastHost />
    {hasModal && <ToastHost isInModal />}
  </>
);

test('Undo calls onUndo and hides the toast', async () => {
  const handleUndo = jest.fn();
  const user = renderComponent(<Hosts />);
  act(() => showToast({ message: 'Task deleted', onUndo: handleUndo }));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(handleUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Task deleted')).toBeNull();
});

test('a toast outlives the modal that showed it', () => {
  renderComponent(<Hosts hasModal />);
  act(() => showToast({ message: 'Task deleted' }));

  screen.rerender(<Hosts />);

  expect(screen.getByText('Task deleted')).toBeOnTheScreen();
});

test('an expired toast does not return when its modal closes', async () => {
  renderComponent(<Hosts hasModal />);
  act(() => showToast({ message: 'Task deleted' }));
  await act(() => jest.advanceTimersByTimeAsync(MOTION.toastMs));

  screen.rerender(<Hosts />);

  expect(screen.queryByText('Task deleted')).toBeNull();
});

test('a toast is positioned above the open keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  renderComponent(<Hosts />);

  act(() => showToast({ message: 'Not saved' }));

  expect(screen.UNSAFE_getByProps({ role: 'status' }).props.style).toContainEqual({
    marginBottom: 300,
  });
});
