import { screen } from '@testing-library/react-native';

import { openSyncDevice, syncDevices } from '../../test/support/openSyncDevice';
import { getItemNames, readStoredSnapshot } from '../../test/support/openTestStore';
import { pressControl, renderApp } from '../../test/support/renderApp';
import { applyExternalChange, renderSyncedApp } from '../../test/support/renderSyncedApp';
import { addItem, deleteBin } from '../../test/support/syncFixtures';

/** Launches the app of an editor who added a drill offline before `changeRemotely` ran. */
function launchWithUnsentEdit(changeRemotely) {
  return renderSyncedApp({
    role: 'editor',
    async prepare(fixture) {
      const device = await openSyncDevice(fixture.services);
      await syncDevices(device);
      await addItem(device, 'Drill');
      await changeRemotely(fixture);
    },
  });
}

const deleteBinRemotely = ({ phone }) => deleteBin(phone).then(() => syncDevices(phone));
const demoteEditor = ({ cloud }) =>
  cloud.putParticipant('Ana', { userName: 'Ben', role: 'viewer' });
const revokeAccess = ({ cloud }) => cloud.removeParticipant('Ana', 'Ben');
const readBins = async (services) => (await readStoredSnapshot(services)).bins;

function restartApp(services) {
  screen.unmount();
  return renderApp({ services });
}

test('restores a bin that was deleted under an edit, with both sets of items', async () => {
  const { services } = await launchWithUnsentEdit(deleteBinRemotely);
  expect(await screen.findByText('“B001” was deleted')).toBeOnTheScreen();
  await pressControl('Restore');
  expect((await readBins(services)).map(getItemNames)).toEqual([['Hammer', 'Saw', 'Drill']]);
});

test('does not ask again after "Keep deleted"', async () => {
  const { services } = await launchWithUnsentEdit(deleteBinRemotely);
  await pressControl('Keep deleted');
  await restartApp(services);
  expect(screen.queryByText('“B001” was deleted')).toBeNull();
});

test('shows an editor who became a viewer what was not saved', async () => {
  await launchWithUnsentEdit(demoteEditor);
  expect(await screen.findByText('1 change wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByText('Drill')).toBeOnTheScreen();
});

test('sends the unsaved changes as text', async () => {
  const { services } = await launchWithUnsentEdit(demoteEditor);
  await pressControl('Send the list');
  expect(services.shareSheet.sharedEntries[0].message).toContain('Drill (Added · B001)');
});

test('tells a member when access ends', async () => {
  const fixture = await renderSyncedApp({ role: 'viewer' });
  await applyExternalChange(() => revokeAccess(fixture));
  expect(await screen.findByText('Ana’s shelves are no longer shared with you')).toBeOnTheScreen();
});

test('removes revoked shelves with unsent edits when the member agrees', async () => {
  const { services } = await launchWithUnsentEdit(revokeAccess);
  await pressControl('Remove shelves');
  expect(await readBins(services)).toEqual([]);
});

test('keeps those shelves, and asks at the next launch, when the sheet is closed', async () => {
  const { services } = await launchWithUnsentEdit(revokeAccess);
  await pressControl('Close');
  await restartApp(services);
  expect(await screen.findByRole('button', { name: 'Remove shelves' })).toBeOnTheScreen();
  expect(await readBins(services)).toHaveLength(1);
});
