import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, Text } from 'react-native';

import Button from './Button';
import Sheet from './Sheet';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import { renderComponent } from '../../testing/renderComponent';

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The closing animation, then the native dismissal that follows the unmount. */
const finishClosing = async () => {
  await advanceTimers(200);
  await advanceTimers(100);
};

test("Android's back button asks the owner to close the sheet", () => {
  const handleClose = jest.fn();
  renderComponent(<Sheet isVisible title="Filters" onClose={handleClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(handleClose).toHaveBeenCalledTimes(1);
});

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderComponent(<Sheet isVisible title="Filters" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a sheet asks to close when its screen loses the focus', () => {
  const handleClose = jest.fn();
  const listeners = {};
  const addListener = (type, listener) => {
    listeners[type] = listener;
  };
  renderComponent(
    <NavigationContext value={{ addListener }}>
      <Sheet isVisible title="Filters" onClose={handleClose} />
    </NavigationContext>,
  );

  listeners.blur();

  expect(handleClose).toHaveBeenCalledTimes(1);
});

test('a closing sheet keeps its last content, then unmounts', async () => {
  renderComponent(<Sheet isVisible title="Filters" />);

  screen.rerender(<Sheet isVisible={false} title="Cleared" />);
  expect(screen.getByText('Filters')).toBeOnTheScreen();

  await finishClosing();
  expect(screen.toJSON()).toBeNull();
});

test('a closing sheet ignores presses', async () => {
  const handleAdd = jest.fn();
  const footer = <Button label="Add" onPress={handleAdd} />;
  const user = renderComponent(<Sheet isVisible footer={footer} />);

  screen.rerender(<Sheet isVisible={false} footer={footer} />);
  await user.press(screen.getByRole('button', { name: 'Add' }));

  expect(handleAdd).not.toHaveBeenCalled();
});

test('a sheet that reopens while closing stays open', async () => {
  renderComponent(<Sheet isVisible title="Filters" />);

  screen.rerender(<Sheet isVisible={false} title="Filters" />);
  screen.rerender(<Sheet isVisible title="Filters" />);
  await finishClosing();

  expect(screen.getByText('Filters')).toBeOnTheScreen();
});

test('a second sheet opens only after the first has closed', async () => {
  const Sheets = ({ openTitle }) =>
    ['Second', 'First'].map((title) => (
      <Sheet key={title} isVisible={title === openTitle} title={title} />
    ));
  renderComponent(<Sheets openTitle="First" />);

  screen.rerender(<Sheets openTitle="Second" />);
  expect(screen.queryByText('Second')).toBeNull();

  await finishClosing();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('useAfterSheetCloses runs its callback once the sheet is gone', async () => {
  const Menu = () => {
    const [isVisible, setIsVisible] = useState(true);
    const [openCount, setOpenCount] = useState(0);
    const runAfterSheetCloses = useAfterSheetCloses();

    const handleEdit = () => {
      setIsVisible(false);
      runAfterSheetCloses(() => setOpenCount((count) => count + 1));
    };

    return (
      <>
        <Text>Editors opened: {openCount}</Text>
        <Sheet isVisible={isVisible} footer={<Button label="Edit" onPress={handleEdit} />} />
      </>
    );
  };
  const user = renderComponent(<Menu />);

  await user.press(screen.getByRole('button', { name: 'Edit' }));
  expect(screen.getByText('Editors opened: 0')).toBeOnTheScreen();

  await finishClosing();
  expect(screen.getByText('Editors opened: 1')).toBeOnTheScreen();
});
