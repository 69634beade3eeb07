import { screen } from '@testing-library/react-native';

import { applyChanges } from '../../app/utils/records/applyChanges';
import { openSyncDevice, syncDevices } from '../support/openSyncDevice';
import { openTab, pressControl } from '../support/renderApp';
import { openFirstBin, renderSyncedApp } from '../support/renderSyncedApp';
import { addItem, getBin, listItemNames, openHousehold } from '../support/syncFixtures';

const listButtonNames = () =>
  screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

/** Stores a pending edit without the role check of the commands. */
function forceItemEdit(transaction, { itemId }) {
  const changes = { content: { name: 'Mallet', brand: null, quantity: 1 } };
  transaction.putRecord(
    applyChanges(transaction.reader.findRecord(itemId), changes, transaction.now),
  );
}

async function renderViewerWithForcedEdit() {
  return renderSyncedApp({
    role: 'viewer',
    async prepare({ services }) {
      const device = await openSyncDevice(services);
      await syncDevices(device);
      await device.store.run(forceItemEdit, { itemId: getBin(device).items[0].id });
    },
  });
}

test('shows a viewer Bin Detail without an edit control', async () => {
  await renderSyncedApp({ role: 'viewer' });
  await openFirstBin();
  expect(await screen.findByText('Hammer')).toBeOnTheScreen();
  expect(listButtonNames().sort()).toEqual(['Back', 'Guide me']);
});

test('shows an editor the edit controls of the same screen', async () => {
  await renderSyncedApp({ role: 'editor' });
  await openFirstBin();
  expect(listButtonNames()).toEqual(expect.arrayContaining(['Edit items', 'Bin options']));
});

test('offers a viewer no new shelf and no new bin', async () => {
  await renderSyncedApp({ role: 'viewer' });
  await openTab('Shelves');
  expect(screen.queryByRole('button', { name: /Add shelf|Reorder|Options for/ })).toBeNull();
  await pressControl(/^Top shelf/);
  expect(screen.queryByRole('button', { name: /New bin|Shelf options/ })).toBeNull();
});

test.each([
  ['editor', 1],
  ['viewer', 0],
])('shows the role %s %i Capture buttons on Peek', async (role, expectedCount) => {
  await renderSyncedApp({ role });
  expect(screen.queryAllByRole('button', { name: 'Photograph a bin' })).toHaveLength(expectedCount);
});

test("rejects a viewer's forced write in the local commands", async () => {
  const { member } = await openHousehold('viewer');
  await expect(addItem(member, 'Drill')).rejects.toMatchObject({ code: 'READ_ONLY' });
});

test('rejects a write forced past the commands in the cloud store', async () => {
  const { phone, cloudStore } = await renderViewerWithForcedEdit();
  await syncDevices(phone);
  expect(cloudStore.calls.map(({ method }) => method)).toContain('write');
  expect(listItemNames(phone)).toEqual(['Hammer', 'Saw']);
});

test("shows the cloud store's rejection as a read-only error", async () => {
  await renderViewerWithForcedEdit();
  expect(
    await screen.findByText(/You can view Ana’s shelves, but not change them/),
  ).toBeOnTheScreen();
});
