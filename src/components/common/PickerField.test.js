import { screen } from '@testing-library/react-native';

import DatePicker from './DatePicker';
import TimeField from './TimeField';
import { renderComponent } from '../../testing/renderComponent';

const pickValue = async (user, text) => {
  await user.paste(screen.getByLabelText(/^(Date|Time) \(/), text);
  await user.press(screen.getByRole('button', { name: 'Done' }));
};

test('DatePicker opens on its value and confirms a calendar date', async () => {
  const handleConfirm = jest.fn();
  const user = renderComponent(<DatePicker value="2027-03-14" onConfirm={handleConfirm} />);
  expect(screen.getByDisplayValue('2027-03-14')).toBeOnTheScreen();

  await pickValue(user, '2027-12-31');

  expect(handleConfirm).toHaveBeenCalledWith('2027-12-31');
});

test('TimeField reports the picked time as a minute of day', async () => {
  const handleChange = jest.fn();
  const user = renderComponent(<TimeField label="Start" value={null} onChange={handleChange} />);

  await user.press(screen.getByRole('button', { name: 'Start, Add time' }));
  await pickValue(user, '14:30');

  expect(handleChange).toHaveBeenCalledWith(870);
});

test('TimeField treats midnight as a value that can be cleared', async () => {
  const handleClear = jest.fn();
  const user = renderComponent(<TimeField label="Start" value={0} onClear={handleClear} />);
  expect(screen.getByRole('button', { name: 'Start, 00:00' })).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Clear Start' }));

  expect(handleClear).toHaveBeenCalledTimes(1);
});
