import { screen } from '@testing-library/react-native';

import { pressControl } from '../../test/support/renderApp';
import {
  applyExternalChange,
  openSettingsRow,
  renderSyncedApp,
} from '../../test/support/renderSyncedApp';

const addBen = ({ cloud }) => cloud.putParticipant('Ana', { userName: 'Ben', role: 'editor' });
const listParticipants = (cloud) => cloud.getZone('Ana').state.participants;

async function openSharing(options) {
  const fixture = await renderSyncedApp(options);
  await openSettingsRow(/Sharing/);
  return fixture;
}

async function inviteViewer() {
  await pressControl('Invite someone');
  await pressControl(/Viewer/);
}

test('says that a household must be all Apple or all Android', async () => {
  await openSharing();
  expect(await screen.findByText(/must be all Apple or all Android/)).toBeOnTheScreen();
});

test('lists an invited person with the chosen role', async () => {
  const { cloudStore } = await openSharing();
  cloudStore.setInviteeName('Ben');
  await inviteViewer();
  expect(await screen.findByText('Viewer · Invited')).toBeOnTheScreen();
});

test('shows no error when the sharing sheet is dismissed', async () => {
  const { services } = await openSharing();
  await inviteViewer();
  expect(services.logger.warnings).toEqual([]);
});

test('shows an acceptance while the screen is open', async () => {
  const fixture = await openSharing();
  await applyExternalChange(() => addBen(fixture));
  expect(await screen.findByText('Editor · Accepted')).toBeOnTheScreen();
});

test('switches an editor to viewer', async () => {
  await openSharing({ prepare: addBen });
  await pressControl(/Ben/);
  await pressControl(/Viewer/, 'radio');
  expect(await screen.findByText('Viewer · Accepted')).toBeOnTheScreen();
});

test('says why a change of role failed', async () => {
  const { cloudStore } = await openSharing({ prepare: addBen });
  cloudStore.failCalls('setParticipantRole', 'OFFLINE');
  await pressControl(/Ben/);
  await pressControl(/Viewer/, 'radio');
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

test.each([
  ['revokes access after a confirmation', 'Remove access', 0],
  ['keeps access when the confirmation is cancelled', 'Cancel', 1],
])('%s', async (title, buttonName, expectedCount) => {
  const { cloud } = await openSharing({ prepare: addBen });
  await pressControl(/Ben/);
  await pressControl('Remove from household');
  await pressControl(buttonName);
  expect(listParticipants(cloud)).toHaveLength(expectedCount);
});

test('leads to Sync while signed out', async () => {
  await openSharing({ userName: null });
  await pressControl('Set up sync');
  expect(await screen.findByText('Only on this device')).toBeOnTheScreen();
});

test('loads the list on "Try again" after a failure', async () => {
  let stopFailing;
  await openSharing({
    prepare(fixture) {
      addBen(fixture);
      stopFailing = fixture.cloudStore.failCalls('listParticipants', 'CLOUD_UNAVAILABLE');
    },
  });
  stopFailing();
  await pressControl('Try again');
  expect(await screen.findByText('Ben')).toBeOnTheScreen();
});
