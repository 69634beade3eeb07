import { screen } from '@testing-library/react-native';

import { openTab, pressControl } from '../../test/support/renderApp';
import {
  applyExternalChange,
  openSettingsRow,
  renderSyncedApp,
} from '../../test/support/renderSyncedApp';

async function openSync(options) {
  const fixture = await renderSyncedApp(options);
  await openSettingsRow(/Sync/);
  return fixture;
}

const findHeading = (name) => screen.findByRole('heading', { name });

test('opens from the sync state on Shelves', async () => {
  await renderSyncedApp();
  await openTab('Shelves');
  await pressControl('Sync: Up to date');
  expect(await findHeading('Up to date')).toBeOnTheScreen();
});

test('shows Shelves looking for bins during the first pull', async () => {
  const neverSettle = () => new Promise(() => {});
  await renderSyncedApp({ prepare: ({ cloudStore }) => cloudStore.intercept('read', neverSettle) });
  await openTab('Shelves');
  expect(await screen.findByText('Looking for your bins…')).toBeOnTheScreen();
});

test('asks from any screen after an account switch', async () => {
  const { cloudStore } = await renderSyncedApp();
  await applyExternalChange(() => cloudStore.signIn('Eva'));
  await pressControl('Review');
  expect(await findHeading('Your account changed')).toBeOnTheScreen();
});

test('opens the system settings for an iCloud sign-in', async () => {
  const { services } = await openSync({ userName: null });
  await pressControl('Open Settings');
  expect(services.linking.settingsOpenCount).toBe(1);
});

test('gives the reason for a failure', async () => {
  const { cloudStore } = await openSync();
  cloudStore.failCalls('read', 'CLOUD_DATA_TOO_NEW');
  await pressControl('Sync now');
  expect(await screen.findByText(/Update the app to keep syncing/)).toBeOnTheScreen();
});

test('uploads an erased zone again when asked', async () => {
  const { cloud } = await openSync();
  await applyExternalChange(() => cloud.eraseZone('Ana', 'deletedByUser'));
  await pressControl('Upload my bins again');
  expect(await findHeading('Up to date')).toBeOnTheScreen();
  expect(cloud.getZone('Ana').listRecords()).toHaveLength(6);
});

test.each([
  ['copies the bins to a new account after a confirmation', 'Copy bins', 6],
  ['uploads nothing to a new account when the confirmation is cancelled', 'Cancel', 0],
])('%s', async (title, buttonName, expectedCount) => {
  const { cloud, cloudStore } = await openSync();
  await applyExternalChange(() => cloudStore.signIn('Eva'));
  await pressControl('Copy my bins to this account');
  await pressControl(buttonName);
  expect(cloud.getZone('Eva').listRecords()).toHaveLength(expectedCount);
});
