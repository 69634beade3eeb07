import { act, screen } from '@testing-library/react-native';

import { createFakeLinking } from '../../../test/fakes/basicFakes';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { startInProcessTransport } from '../../../test/fakes/drive/fakeDriveTransports';
import { buildCloudRecord, saveRecord } from '../../../test/support/cloudRequests';
import { createDriveHarness } from '../../../test/support/createDriveHarness';
import {
  enterText,
  flushTasks,
  openTab,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { findInviteFileIds } from '../../sync/drive/inviteLinks';
import { createError } from '../../utils/errors/createError';

let harness;
beforeEach(async () => {
  harness = await createDriveHarness(startInProcessTransport);
});

async function renderDevice(device, initialUrl = null) {
  const services = createFakeServices({ ...device, linking: createFakeLinking({ initialUrl }) });
  await renderApp({ services });
  return services;
}

async function openSettingsRow(device, name) {
  const services = await renderDevice(device);
  await openTab('Settings');
  await pressControl(name);
  return services;
}

const openSyncScreen = (device) => openSettingsRow(device, /^Sync/);

/** Resolves to Ben's invitation to Ana's zone, which holds the location Garage. */
async function createInvitation() {
  const owner = await harness.createDevice('Ana');
  const inviteUrl = await harness.inviteUser(owner, 'Ben');
  await saveRecord(owner, buildCloudRecord());
  return inviteUrl;
}

async function expectGarageOnShelves() {
  await openTab('Shelves');
  expect(await screen.findByText(/Garage/)).toBeOnTheScreen();
}

describe('the connection card', () => {
  function failConnection(code) {
    const device = harness.createDisconnectedDevice('Ana');
    device.authorizer.requestToken = async () => {
      throw createError(code, 'requestToken failed');
    };
    return openSyncScreen(device).then(() => pressControl('Connect Google Drive'));
  }

  test('makes no request until the user connects', async () => {
    await openSyncScreen(harness.createDisconnectedDevice('Ana'));
    expect(harness.drive.requests).toEqual([]);
  });

  test('shows the address after connecting', async () => {
    await openSyncScreen(harness.createDisconnectedDevice('Ana'));
    await pressControl('Connect Google Drive');
    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  });

  test('says why connecting failed', async () => {
    await failConnection('AUTHORIZATION_FAILED');
    expect(screen.getByText(/Couldn’t sign in to Google/)).toBeOnTheScreen();
  });

  test("shows no error when the user closes Google's screen", async () => {
    await failConnection('CANCELLED');
    expect(screen.queryByText(/cancelled/)).toBeNull();
  });

  test('disconnects after a confirmation', async () => {
    await openSyncScreen(await harness.createDevice('Ana'));
    await pressControl('Disconnect');
    await pressControl('Disconnect');
    expect(await screen.findByRole('button', { name: 'Connect Google Drive' })).toBeOnTheScreen();
  });

  test('restores access when a member picks the files again', async () => {
    const member = await harness.createDevice('Ben');
    await member.cloudStore.connection.joinZone(await createInvitation());
    harness.drive.revokeConsent(harness.drive.getUser('Ben'));
    await member.cloudStore.connection.connect();
    await openSyncScreen(member);
    await pressControl('Pick the files again');
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });
});

describe('inviting', () => {
  async function sendInvitation(emailAddress, roleName = /Editor/) {
    harness.drive.getUser('Ben');
    const services = await openSettingsRow(await harness.createDevice('Ana'), /^Sharing/);
    await pressControl('Invite someone');
    await enterText('Google address', emailAddress);
    await pressControl(roleName, 'radio');
    await pressControl('Send invitation');
    return services;
  }

  test('gives the address the chosen role', async () => {
    const { cloudStore } = await sendInvitation(' ben@example.com ', /Viewer/);
    expect(await cloudStore.listParticipants()).toMatchObject([{ name: 'Ben', role: 'viewer' }]);
  });

  test('sends the join link through the sharing sheet', async () => {
    const { shareSheet } = await sendInvitation('ben@example.com');
    const [inventoryFile] = harness.drive.listFiles('inventory');
    expect(findInviteFileIds(shareSheet.sharedEntries[0].message)[0]).toBe(inventoryFile.id);
  });

  test('asks for a whole address', async () => {
    await sendInvitation('ben');
    expect(screen.getByText('Enter an address like name@gmail.com.')).toBeOnTheScreen();
  });

  test('keeps an address that Drive refused', async () => {
    await sendInvitation('nobody@example.com');
    expect(screen.getByText(/couldn’t be invited/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Google address')).toHaveDisplayValue('nobody@example.com');
  });
});

describe('joining', () => {
  async function pasteInvitation(text) {
    await openSyncScreen(harness.createDisconnectedDevice('Ben'));
    await pressControl(/Join a household/);
    await enterText('Invitation', text);
    await pressControl('Join');
  }

  async function emitUrl({ linking }, url) {
    act(() => linking.emitUrl(url));
    await flushTasks();
  }

  test('follows the link that launched the app', async () => {
    await renderDevice(harness.createDisconnectedDevice('Ben'), await createInvitation());
    await pressControl('Join');
    await expectGarageOnShelves();
  });

  test('follows a link that arrives while the app runs', async () => {
    const inviteUrl = await createInvitation();
    await emitUrl(await renderDevice(await harness.createDevice('Ben')), inviteUrl);
    await pressControl('Join');
    await expectGarageOnShelves();
  });

  test('makes no request before the user agrees', async () => {
    const inviteUrl = await createInvitation();
    const device = harness.createDisconnectedDevice('Ben');
    expect(await harness.recordRequests(() => renderDevice(device, inviteUrl))).toEqual([]);
  });

  test('accepts a pasted message', async () => {
    await pasteInvitation(`Open this link. ${await createInvitation()} Bye`);
    expect(await screen.findByText('You joined the household')).toBeOnTheScreen();
  });

  test('says when the pasted text holds no invitation', async () => {
    await pasteInvitation('See you at six');
    expect(screen.getByText(/isn’t a whole Lidless invitation/)).toBeOnTheScreen();
  });

  test('tells an iCloud user that the invitation is for Android', async () => {
    const inviteUrl = await createInvitation();
    await emitUrl((await renderApp()).services, inviteUrl);
    expect(screen.getByText(/must be all Apple or all Android/)).toBeOnTheScreen();
  });
});
