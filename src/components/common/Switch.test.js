import { screen } from '@testing-library/react-native';

import Switch from './Switch';
import { renderComponent } from '../../testing/renderComponent';

test('the label reaches the native switch as accessibilityLabel', () => {
  renderComponent(<Switch label="All day" isOn />);

  expect(screen.getByLabelText('All day')).toHaveProp('accessibilityLabel', 'All day');
});
