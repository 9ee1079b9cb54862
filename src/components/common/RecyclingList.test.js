import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import RecyclingList from './RecyclingList';
import { renderComponent } from '../../testing/renderComponent';

const buildList = (titles) => (
  <RecyclingList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />
);

const findLayoutHandler = (element) => element.props.onLayout ?? findLayoutHandler(element.parent);

test('a layout event that arrives after its row was removed is ignored', async () => {
  renderComponent(buildList(['First', 'Second']));
  const handleLayout = findLayoutHandler(await screen.findByText('Second'));

  screen.rerender(buildList(['First']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 56 } } })).not.toThrow();
});
