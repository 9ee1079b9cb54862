import { screen } from '@testing-library/react-native';

import ReminderRow from './ReminderRow';
import { renderComponent } from '../../testing/renderComponent';

test.each([
  [null, false, 'None'],
  [0, false, 'At the start'],
  [90, false, '90 min before'],
  [120, false, '2 hours before'],
  [1440, false, '1 day before'],
  [0, true, 'On the day at 09:00'],
  [15, true, 'On the day at 08:45'],
  [600, true, '1 day before at 23:00'],
  [10080, true, '7 days before at 09:00'],
])('value=%s with isAllDay=%s reads "%s"', (value, isAllDay, expectedText) => {
  renderComponent(<ReminderRow value={value} isAllDay={isAllDay} />);

  expect(screen.getByRole('button', { name: `Reminder, ${expectedText}` })).toBeOnTheScreen();
});

test('None clears the reminder', async () => {
  const handleChange = jest.fn();
  const user = renderComponent(<ReminderRow value={10} onChange={handleChange} />);

  await user.press(screen.getByRole('button', { name: /^Reminder/ }));
  await user.press(screen.getByRole('radio', { name: 'None' }));

  expect(handleChange).toHaveBeenCalledWith(null);
});
