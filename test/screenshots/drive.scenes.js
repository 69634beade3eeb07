const { defineScene } = require('./defineScene');

const DRIVE = { provider: 'drive', scenario: 'sample' };
const INVITE_URL = 'lidless://join/unknown';

async function openSettingsRow({ openTab, pressNamed, t }, titleKey) {
  await openTab('Settings');
  await pressNamed(new RegExp(`^${t(titleKey)}`));
}

defineScene('drive connection', { ...DRIVE, cloud: 'signedOut' }, async (scene) => {
  const { capture, press } = scene;
  await openSettingsRow(scene, 'sync.title');
  await capture('drive-disconnected');
  await press('drive.connect');
  await capture('drive-connected');
  await press('drive.disconnect.confirm');
  await capture('drive-disconnect');
});

defineScene('drive access', { ...DRIVE, role: 'editor', cloud: 'unconfirmed' }, async (scene) => {
  await openSettingsRow(scene, 'sync.title');
  await scene.page.getByText(scene.t('drive.access.pick')).waitFor();
  await scene.capture('drive-access');
});

defineScene('drive invitation', DRIVE, async (scene) => {
  const { capture, page, press, setOption, t } = scene;
  await openSettingsRow(scene, 'sharing.title');
  await press('sharing.invite');
  await capture('drive-invite');
  await press('drive.invite.send');
  await capture('drive-invite-invalid');
  await page.getByLabel(t('drive.invite.address')).fill('dani.fernandez-de-la-vega@example.com');
  await setOption('network', 'offline');
  await press('drive.invite.send');
  await capture('drive-invite-offline');
});

defineScene('drive pasted invitation', DRIVE, async (scene) => {
  const { capture, press, pressNamed, t } = scene;
  await openSettingsRow(scene, 'sync.title');
  await pressNamed(new RegExp(t('drive.join.title')));
  await press('drive.join.confirm');
  await capture('drive-join-paste');
});

defineScene('drive link', { ...DRIVE, cloud: 'signedOut', link: INVITE_URL }, async (scene) => {
  await scene.capture('drive-join');
  await scene.press('drive.join.confirm');
  await scene.capture('drive-join-failed');
});

defineScene('drive link on iCloud', { link: INVITE_URL }, ({ capture }) =>
  capture('drive-join-icloud'),
);
