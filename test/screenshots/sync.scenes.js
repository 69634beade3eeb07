const { defineScene } = require('./defineScene');

const SAMPLE = { scenario: 'sample' };
const EDITOR = { ...SAMPLE, role: 'editor' };

async function openSettingsRow({ openTab, pressNamed, t }, key) {
  await openTab('Settings');
  await pressNamed(new RegExp(`^\\W*${t(key)}(?!:)`));
}

async function addItemsOffline({ page, t, press, pressNamed, openTab, setOption }) {
  await openTab('Shelves');
  await pressNamed(/^Top shelf/);
  await pressNamed(/XMAS/);
  await setOption('network', 'offline');
  await press('bin.editItems');
  for (const name of ['Advent calendar', 'Nutcracker']) {
    await page.getByLabel(t('editor.addItem')).fill(name);
    await press('editor.add');
  }
  await press('common.save');
  await page.getByLabel(t('editor.addItem')).waitFor({ state: 'hidden' });
}

defineScene('sync states', SAMPLE, async (scene) => {
  const { page, t, press, setOption, capture } = scene;
  async function captureState(state) {
    await page.getByRole('heading', { name: t(`sync.states.${state}.title`) }).waitFor();
    await capture(`sync-${state}`);
  }
  await openSettingsRow(scene, 'sync.title');
  await captureState('upToDate');
  await setOption('cloud', 'unavailable');
  await captureState('failed');
  await setOption('cloud', 'signedOut');
  await captureState('signedOut');
  await setOption('cloud', 'erased');
  await captureState('zoneDeleted');
  await setOption('cloud', 'full');
  await press('sync.uploadAgain');
  await captureState('storageFull');
  await setOption('network', 'offline');
  await captureState('offline');
  await setOption('cloud', 'otherAccount');
  await setOption('network', 'online');
  await captureState('accountChanged');
  await press('sync.account.replace.action');
  await capture('sync-account-replace');
});

defineScene('sync first upload', { scenario: 'large', cloud: 'slow' }, async (scene) => {
  await openSettingsRow(scene, 'sync.title');
  await scene.page.getByRole('progressbar', { name: /^\d{3}/ }).waitFor();
  await scene.capture('sync-progress');
});

defineScene(
  'sync summary',
  { ...SAMPLE, network: 'offline' },
  async ({ page, t, openTab, capture }) => {
    await openTab('Shelves');
    await page.getByText(t('sync.states.offline.label')).waitFor();
    await capture('sync-summary-offline');
    await openTab('Settings');
    await capture('sync-settings-offline');
  },
);

defineScene('sync on Drive', { ...EDITOR, provider: 'drive' }, async (scene) => {
  await openSettingsRow(scene, 'sync.title');
  await scene.capture('sync-drive');
  await scene.setOption('cloud', 'unconfirmed');
  await scene.capture('sync-drive-unconfirmed');
  await scene.setOption('cloud', 'signedOut');
  await scene.capture('sync-drive-signedOut');
});

defineScene('sync sharing', SAMPLE, async (scene) => {
  const { t, press, pressNamed, setOption, capture } = scene;
  async function inviteAs(role) {
    await press('sharing.invite');
    await pressNamed(new RegExp(t(`sharing.roles.${role}.description`)));
  }
  await openSettingsRow(scene, 'sharing.title');
  await capture('sharing-empty');
  await press('sharing.invite');
  await capture('sharing-invite');
  await press('common.close');
  await inviteAs('editor');
  await inviteAs('viewer');
  await setOption('remote', 'acceptInvitations');
  await inviteAs('viewer');
  await capture('sharing-list');
  await pressNamed(/Ben Ortiz/);
  await capture('sharing-person');
  await press('sharing.remove.action');
  await capture('sharing-remove');
  await press('common.cancel');
  await setOption('network', 'offline');
  await capture('sharing-offline');
  await setOption('cloud', 'signedOut');
  await capture('sharing-signedOut');
});

defineScene('sync sharing unreachable', { ...SAMPLE, network: 'offline' }, async (scene) => {
  await openSettingsRow(scene, 'sharing.title');
  await scene.capture('sharing-error');
});

defineScene('sync member', { ...SAMPLE, role: 'viewer' }, async (scene) => {
  await scene.openTab('Settings');
  await scene.page.getByText(scene.t('sync.states.upToDate.label')).first().waitFor();
  await scene.capture('sync-member');
  await scene.press('household.leave.label', { owner: 'Ana' });
  await scene.capture('sync-member-leave');
  await scene.press('common.cancel');
  await scene.setOption('remote', 'revokeAccess');
  await scene.page.getByText(scene.t('syncNotices.accessEnded.message')).waitFor();
  await scene.capture('sync-notice-accessEnded');
});

for (const eventName of ['deleteFirstBin', 'makeViewer', 'revokeAccess']) {
  defineScene(`sync notice after ${eventName}`, EDITOR, async (scene) => {
    await addItemsOffline(scene);
    await scene.setOption('remote', eventName);
    await scene.setOption('network', 'online');
    await scene.page.getByRole('dialog').waitFor();
    await scene.capture(`sync-notice-${eventName}`);
  });
}
