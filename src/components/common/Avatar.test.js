import { screen } from '@testing-library/react-native';

import Avatar from './Avatar';
import { renderComponent } from '../../testing/renderComponent';

test.each([
  ['Maya Lindqvist', 'ML'],
  [' ada  king lovelace ', 'AL'],
  ['tom@example.com', 'T'],
  ['𠮷田', '𠮷'],
])('the initials of "%s" are %s', (name, expectedInitials) => {
  renderComponent(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
