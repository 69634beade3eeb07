import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import RecyclingList from './RecyclingList';
import { flushTasks } from '../../test/support/renderApp';

const buildList = (names) => (
  <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores the layout event of a row that the data no longer has', async () => {
  render(buildList(['Tent', 'Rope', 'Stove']));
  await flushTasks();
  const handleLayout = findLayoutHandler(screen.getByText('Stove'));
  screen.rerender(buildList(['Tent']));
  await flushTasks();

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
