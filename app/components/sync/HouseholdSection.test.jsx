import { screen, waitFor } from '@testing-library/react-native';

import { openTestStore, readStoredSnapshot } from '../../../test/support/openTestStore';
import { enterText, openTab, pressControl } from '../../../test/support/renderApp';
import {
  applyExternalChange,
  openFirstBin,
  renderSyncedApp,
} from '../../../test/support/renderSyncedApp';
import { createError } from '../../utils/errors/createError';

async function openSettings(options) {
  const fixture = await renderSyncedApp(options);
  await openTab('Settings');
  return fixture;
}

async function leaveShelves() {
  await pressControl('Leave Ana’s shelves');
  await pressControl('Leave shelves');
}

test('shows the owner how many people share the shelves', async () => {
  await openSettings({
    prepare: ({ cloud }) => cloud.putParticipant('Ana', { userName: 'Ben', role: 'editor' }),
  });
  expect(await screen.findByText('1 person')).toBeOnTheScreen();
});

test('shows a member whose shelves they are, in place of Sharing', async () => {
  await openSettings({ role: 'viewer' });
  expect(await screen.findByText('Ana’s shelves')).toBeOnTheScreen();
  expect(screen.queryByText('Sharing')).toBeNull();
});

test('leaves the share and removes its bins from the device', async () => {
  const { cloud, services } = await openSettings({ role: 'editor' });
  await leaveShelves();
  expect(cloud.listSharedZones('Ben')).toEqual([]);
  expect((await readStoredSnapshot(services)).bins).toEqual([]);
});

test('keeps the bins when leaving fails', async () => {
  const { services } = await openSettings({ role: 'editor' });
  await applyExternalChange(() => services.network.setOnline(false));
  await leaveShelves();
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect((await readStoredSnapshot(services)).bins).toHaveLength(1);
});

test('lets a viewer start their own inventory', async () => {
  const { services } = await openSettings({ role: 'viewer' });
  await pressControl(/Start my own inventory/);
  await enterText('Shelf name', 'Rack');
  await enterText('Location', 'Shed');
  await pressControl('Create shelf');
  expect((await readStoredSnapshot(services)).locations[0]).toMatchObject({
    zoneId: 'own',
    name: 'Shed',
  });
});

test('warns a member who leaves about a photo file that never uploaded', async () => {
  const { services } = await renderSyncedApp({
    role: 'editor',
    prepare: ({ cloudStore }) =>
      cloudStore.intercept('uploadPhotos', async () => {
        throw createError('OFFLINE', 'The connection dropped');
      }),
  });
  await openFirstBin();
  for (const name of ['Add photos', 'Take photo', 'Done', /^Save/, 'Done', 'Back', 'Back'])
    await pressControl(name);
  await waitFor(async () => {
    const { reader } = await openTestStore({ database: services.database });
    expect(reader.countPendingRecords()).toBe(0);
  });

  await openTab('Settings');
  await pressControl('Leave Ana’s shelves');

  expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
});
