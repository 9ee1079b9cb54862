import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Text } from 'react-native';

import Button from './Button';
import Sheet from './Sheet';
import { useAfterSheetCloses } from '../../hooks/useSheetPresence';
import { renderComponent } from '../../testing/renderComponent';

const finishClosing = () => act(() => jest.advanceTimersByTimeAsync(300));

test("Android's back button asks the owner to close the sheet", () => {
  const handleClose = jest.fn();
  renderComponent(<Sheet isVisible title="Filters" onClose={handleClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(handleClose).toHaveBeenCalledTimes(1);
});

test('a closing sheet keeps its last content, then unmounts', async () => {
  renderComponent(<Sheet isVisible title="Filters" />);

  screen.rerender(<Sheet isVisible={false} title="Cleared" />);
  expect(screen.getByText('Filters')).toBeOnTheScreen();

  await finishClosing();
  expect(screen.toJSON()).toBeNull();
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
