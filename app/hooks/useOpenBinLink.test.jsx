import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { receiveLink } from '../../test/support/labelFlows';
import { getBinByCode, openTestStore } from '../../test/support/openTestStore';
import { enterText, pressControl, renderApp } from '../../test/support/renderApp';
import { buildBinLink } from '../utils/links/binLinks';

const LOCATIONS = { Garage: { 'Top shelf': [{ items: ['Tent'] }, { items: ['Snow boots'] }] } };
const VIEWER_ZONE = { id: 'shared', role: 'viewer', ownerName: 'Ana' };

/** Writes `fields` to a record past the role check, as a sync does. */
function putFields(transaction, { id, fields }) {
  const record = transaction.reader.findRecord(id);
  const timestamps = Object.fromEntries(Object.keys(fields).map((name) => [name, transaction.now]));
  transaction.putRecord({
    ...record,
    fields: { ...record.fields, ...fields },
    timestamps: { ...record.timestamps, ...timestamps },
  });
}

/** Starts the app, then opens the link of B001, after `getChange(bin)` was stored. */
async function openLinkAfterChange(getChange, zone) {
  const services = createFakeServices();
  const store = await openTestStore({ database: services.database, locations: LOCATIONS, zone });
  const bin = getBinByCode(store.getSnapshot(), 'B001');
  await store.run(putFields, getChange(bin));
  await renderApp({ services });
  await receiveLink(services, buildBinLink(bin.id));
}

const deleteBin = (bin) => ({ id: bin.id, fields: { deletedAt: 1 } });
const queryRestoreButton = () => screen.queryByRole('button', { name: 'Restore bin' });

async function renderAndOpenLink(getUrl) {
  const { services, snapshot } = await renderApp({ locations: LOCATIONS });
  await receiveLink(services, getUrl(getBinByCode(snapshot, 'B001')));
  return { services, snapshot };
}

test('says that a deleted bin was removed', async () => {
  await openLinkAfterChange(deleteBin);
  expect(screen.getByText('This bin was removed')).toBeOnTheScreen();
});

test('restores a deleted bin on request and opens it', async () => {
  await openLinkAfterChange(deleteBin);
  await pressControl('Restore bin');
  expect(screen.getByText('Tent')).toBeOnTheScreen();
});

test('restores a bin whose shelf was deleted', async () => {
  await openLinkAfterChange((bin) => ({ id: bin.shelfId, fields: { deletedAt: 1 } }));
  await pressControl('Restore bin');
  expect(screen.getByText('Tent')).toBeOnTheScreen();
});

test('offers a viewer no restore', async () => {
  await openLinkAfterChange(deleteBin, VIEWER_ZONE);
  expect(screen.getByText('This bin was removed')).toBeOnTheScreen();
  expect(queryRestoreButton()).toBeNull();
});

test('offers no restore for a purged bin', async () => {
  await openLinkAfterChange((bin) => ({ id: bin.id, fields: { deletedAt: 1, purgedAt: 2 } }));
  expect(screen.getByText('This bin was removed')).toBeOnTheScreen();
  expect(queryRestoreButton()).toBeNull();
});

test('says that an unknown bin is not on this device', async () => {
  await renderAndOpenLink(() => buildBinLink('3f2b8c1e-7a4d-4e9b-b6f0-5c1d2e3a4b5c'));
  expect(screen.getByText('This bin isn’t on this device')).toBeOnTheScreen();
});

test('treats the id of a shelf as an unknown bin', async () => {
  await renderAndOpenLink((bin) => buildBinLink(bin.shelfId));
  expect(screen.getByText('This bin isn’t on this device')).toBeOnTheScreen();
});

test('says that a link with a malformed id is damaged', async () => {
  await renderAndOpenLink(() => 'lidless://bin/%E0%A4%A');
  expect(screen.getByText('This link is damaged')).toBeOnTheScreen();
});

test('shows no message for a link that is not a bin link', async () => {
  await renderAndOpenLink(() => 'exp+lidless://expo-development-client/');
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
});

test.each(['B001', 'B002'])(
  'keeps the unsaved text of an editor under a link to %s',
  async (code) => {
    const { services, snapshot } = await renderAndOpenLink((bin) => buildBinLink(bin.id));
    await pressControl('Edit items');
    await enterText('Add an item', 'Lantern');
    await receiveLink(services, buildBinLink(getBinByCode(snapshot, code).id));
    await pressControl('Back');
    expect(screen.getByDisplayValue('Lantern')).toBeOnTheScreen();
  },
);
