import { fireEvent, screen } from '@testing-library/react-native';

import { openShelf } from '../../test/support/navigateApp';
import { getShelfByName, readStoredSnapshot } from '../../test/support/openTestStore';
import { flushTasks, pressControl, renderApp } from '../../test/support/renderApp';

const locations = { Garage: { Top: [{}, {}], Floor: [] }, Attic: {} };

async function renderTopShelf() {
  const { services } = await renderApp({ locations });
  await openShelf('Top');
  const readShelf = async (name) => getShelfByName(await readStoredSnapshot(services), name);
  return { services, readShelf };
}

async function moveAllBinsToFloor() {
  fireEvent(screen.getByRole('button', { name: /^B001/ }), 'longPress');
  await pressControl('All');
  await pressControl('Move');
  await pressControl(/^Floor/);
}

test('tells the user to write the code of a new bin on its tub', async () => {
  await renderTopShelf();
  await pressControl('New bin');
  expect(screen.getByText(/Write B003 on the tub/)).toBeOnTheScreen();
});

test('makes one bin on a double tap', async () => {
  const { readShelf } = await renderTopShelf();
  const button = screen.getByRole('button', { name: 'New bin' });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushTasks();
  expect((await readShelf('Top')).bins).toHaveLength(3);
});

test('moves the selected bins to another shelf', async () => {
  const { readShelf } = await renderTopShelf();
  await moveAllBinsToFloor();
  expect((await readShelf('Floor')).bins).toHaveLength(2);
});

test('moves the bins back with Undo', async () => {
  const { readShelf } = await renderTopShelf();
  await moveAllBinsToFloor();
  await pressControl('Undo');
  expect((await readShelf('Top')).bins).toHaveLength(2);
});

test('moves the shelf to another location', async () => {
  const { services } = await renderTopShelf();
  await pressControl('Shelf options');
  await pressControl(/Move to another location/);
  await pressControl(/Attic/, 'radio');
  expect((await readStoredSnapshot(services)).locations[1].shelves).toMatchObject([
    { name: 'Top' },
  ]);
});

test('keeps the shelf when its deletion is cancelled', async () => {
  const { readShelf } = await renderTopShelf();
  await pressControl('Shelf options');
  await pressControl(/Delete shelf/);
  await pressControl('Cancel');
  expect(await readShelf('Top')).toBeDefined();
});

test('withdraws Undo when the user goes to another screen', async () => {
  const { services } = await renderTopShelf();
  await moveAllBinsToFloor();
  services.clock.advance(2000);
  await pressControl('Back');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
