import { renderHook } from '@testing-library/react-native';

import StackLayout from './StackLayout';
import { usePresentation } from '../hooks/usePresentation';

const renderPresentation = (routeNames, routeIndex, options = {}) => {
  const routes = routeNames.map((name) => ({ name, key: name }));
  const navigation = { getState: () => ({ routes }) };
  const wrapper = ({ children }) => (
    <StackLayout navigation={navigation} route={routes[routeIndex]} options={options}>
      {children}
    </StackLayout>
  );

  return renderHook(usePresentation, { wrapper }).result.current;
};

test('a pushed route with no modal below it is a card', () => {
  expect(renderPresentation(['Tabs', 'TaskDetail', 'TaskEditor'], 1)).toBe('card');
});

test.each(['TaskEditor', 'Paywall'])('a route pushed over %s is a modal', (modalName) => {
  expect(renderPresentation(['Tabs', modalName, 'HabitDetail'], 2)).toBe('modal');
});

test('a route over a modal keeps its own presentation', () => {
  const options = { presentation: 'fullScreenModal' };

  expect(renderPresentation(['Tabs', 'TaskEditor', 'Assistant'], 2, options)).toBe(
    'fullScreenModal',
  );
});
