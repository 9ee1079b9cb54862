import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import NativeDateTimePicker from './NativeDateTimePicker';
import { renderComponent } from '../../testing/renderComponent';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-12T12:00:00.000Z');
const PICKED_DATE = new Date('2027-02-01T12:00:00.000Z');

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

const userActions = Platform.select({
  android: {
    pick: (_user, date) => getDialogOptions().onValueChange({}, date),
    dismiss: () => getDialogOptions().onDismiss(),
  },
  ios: {
    pick: (user, date) => {
      fireEvent(screen.UNSAFE_getByType('SystemPicker'), 'valueChange', {}, date);
      return user.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismiss: (user) => user.press(screen.getByRole('button', { name: 'Close' })),
  },
});

const renderPicker = () => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const user = renderComponent(
    <NativeDateTimePicker mode="date" value={INITIAL_DATE} {...handlers} />,
  );

  return { user, ...handlers };
};

test('picking a date confirms it', async () => {
  const { user, onConfirm } = renderPicker();

  await userActions.pick(user, PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

test('dismissing the picker cancels it', async () => {
  const { user, onConfirm, onCancel } = renderPicker();

  await userActions.dismiss(user);

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
