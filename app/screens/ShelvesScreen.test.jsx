import { screen } from '@testing-library/react-native';

import { readStoredSnapshot } from '../../test/support/openTestStore';
import {
  enterText,
  openTab,
  pressControl,
  renderApp,
  submitText,
} from '../../test/support/renderApp';

const locations = {
  Garage: { Top: [{ items: ['Tent', 'Rope'] }], Floor: [{}] },
  Attic: { Window: [] },
};

async function renderShelves(options) {
  const { services } = await renderApp(options);
  await openTab('Shelves');
  async function readShelfNames() {
    const snapshot = await readStoredSnapshot(services);
    return snapshot.locations.map(({ name, shelves }) => [
      name,
      shelves.map((shelf) => shelf.name),
    ]);
  }
  return { services, readShelfNames };
}

test('makes the first shelf and its location in one sheet', async () => {
  const { readShelfNames } = await renderShelves();
  await pressControl('Add shelf');
  await enterText('Shelf name', 'Top');
  await submitText('Location', 'Shed');
  expect(await readShelfNames()).toEqual([['Shed', ['Top']]]);
});

test('adds a shelf to an existing location typed in another case', async () => {
  const { readShelfNames } = await renderShelves({ locations: { Garage: { Top: [] } } });
  await pressControl('Add shelf');
  await enterText('Shelf name', 'Floor');
  await submitText('Location', 'garage');
  expect(await readShelfNames()).toEqual([['Garage', ['Top', 'Floor']]]);
});

test('shows the limit beside a shelf name that is too long', async () => {
  await renderShelves();
  await pressControl('Add shelf');
  await enterText('Shelf name', 'a'.repeat(41));
  await pressControl('Create shelf');
  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

test('asks before closing a sheet with typed text', async () => {
  await renderShelves();
  await pressControl('Add shelf');
  await enterText('Shelf name', 'Top');
  await pressControl('Close');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Shelf name')).toHaveDisplayValue('Top');
});

test('renames a location', async () => {
  await renderShelves({ locations });
  await pressControl('Options for Attic');
  await pressControl(/Rename/);
  await submitText('Location', 'Loft');
  expect(screen.getByText('Loft')).toBeOnTheScreen();
});

test('counts what goes with a location before deleting it', async () => {
  await renderShelves({ locations });
  await pressControl('Options for Garage');
  await pressControl(/Delete location/);
  expect(screen.getByText(/2 shelves, 2 bins and 2 items/)).toBeOnTheScreen();
});

test('brings a deleted location back with Undo', async () => {
  await renderShelves({ locations });
  await pressControl('Options for Garage');
  await pressControl(/Delete location/);
  await pressControl('Delete');
  expect(screen.queryByText('Top')).toBeNull();
  await pressControl('Undo');
  expect(screen.getByText('Top')).toBeOnTheScreen();
});

test('reorders shelves with the arrow buttons', async () => {
  const { readShelfNames } = await renderShelves({ locations });
  await pressControl('Reorder');
  await pressControl('Move Floor up');
  expect((await readShelfNames())[0]).toEqual(['Garage', ['Floor', 'Top']]);
});

test('reorders locations with the arrow buttons', async () => {
  const { readShelfNames } = await renderShelves({ locations });
  await pressControl('Reorder');
  await pressControl('Move Garage down');
  expect((await readShelfNames()).map(([name]) => name)).toEqual(['Attic', 'Garage']);
});

test('does not offer an editor to delete a location', async () => {
  await renderShelves({ locations, zone: { id: 'ana', role: 'editor', ownerName: 'Ana' } });
  await pressControl('Options for Garage');
  expect(screen.queryByText('Delete location')).toBeNull();
});
