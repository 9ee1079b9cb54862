import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import ErrorBoundary from './ErrorBoundary';
import { renderComponent } from '../../testing/renderComponent';

test('a render error shows a way back that remounts the children', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => renderContent();
  const user = renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  renderContent.mockImplementation(() => <Text>Today</Text>);
  await user.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
