const { defineScene } = require('./defineScene');
const { chooseFile, receiveFile } = require('../e2e/fileDialogs');

const CLEAN_SHEET = `Location,Shelf,Bin,Item,Quantity
Basement,Metal rack,Baby clothes,Onesies,14
Basement,Metal rack,Baby clothes,Sleep sacks,3
Basement,Metal rack,Paint,Rollers,2
Basement,Under the stairs,Suitcases,Luggage scale,1
Basement,Under the stairs,Spare,,`;

const FLAWED_SHEET = `${CLEAN_SHEET}
Basement,Metal rack,,Drop cloth,1
Basement,Metal rack,Paint,Brushes,a few
Basement,Metal rack,Paint,Half a can of the pale green eggshell that we used in the upstairs bathroom,1
Cabin,Loft,B003,Snowshoes,2
Garage,Top shelf,B014,Hammer,1
Garage,Top shelf,B014,Bolts,25`;

function pressRow({ t, pressNamed }, key) {
  return pressNamed(new RegExp(`^${t(key)}`));
}

async function openSettingsRow(scene, key) {
  await scene.openTab('Settings');
  await pressRow(scene, key);
}

function pickFile(scene, key, contents) {
  return chooseFile(scene.page, () => pressRow(scene, key), contents);
}

/** Presses Delete, and waits until its Undo toast has come and gone. */
async function confirmDeletion({ page, t, press }) {
  await press('common.delete');
  const undoButton = page.getByRole('button', { name: t('common.undo') });
  await undoButton.waitFor();
  await undoButton.waitFor({ state: 'detached' });
}

async function deleteShelf(scene, shelfName) {
  await scene.openTab('Shelves');
  await scene.pressNamed(shelfName);
  await scene.press('shelf.menu');
  await scene.press('shelf.delete');
  await confirmDeletion(scene);
}

/** Deletes one item of a bin, and then the bin. */
async function deleteBin(scene, { shelfName, binName, itemName }) {
  await scene.openTab('Shelves');
  await scene.pressNamed(shelfName);
  await scene.pressNamed(binName);
  await scene.pressNamed(itemName);
  await confirmDeletion(scene);
  await scene.press('bin.menu');
  await scene.press('bin.delete');
  await confirmDeletion(scene);
  if (!(await scene.page.getByRole('tablist').isVisible())) await scene.press('common.back');
}

defineScene('data first use', {}, async (scene) => {
  await openSettingsRow(scene, 'recentlyDeleted.title');
  await scene.capture('data-deleted-empty');
  await scene.press('common.back');
  await pressRow(scene, 'backup.title');
  await scene.capture('data-backup-empty');
  await pickFile(scene, 'csvImport.start', CLEAN_SHEET);
  await scene.capture('data-import');
  await scene.press('csvImport.confirm');
  await scene.capture('data-import-done');
  await scene.page
    .getByText(scene.t('csvImport.itemsAdded', { count: 4 }))
    .waitFor({ state: 'detached' });
  await pickFile(scene, 'csvImport.start', CLEAN_SHEET);
  await scene.capture('data-import-unchanged');
});

defineScene('data bad files', { scenario: 'sample' }, async (scene) => {
  await openSettingsRow(scene, 'backup.title');
  await scene.capture('data-backup');
  await pickFile(scene, 'restore.start', CLEAN_SHEET);
  await scene.capture('data-restore-refused');
  await scene.press('common.ok');
  await pickFile(scene, 'csvImport.start', Buffer.from('Caja,Objeto\nA,Sartén', 'latin1'));
  await scene.capture('data-import-refused');
  await scene.press('common.ok');
  await pickFile(scene, 'csvImport.start', FLAWED_SHEET);
  await scene.capture('data-import-notes');
});

defineScene('data restore', { scenario: 'sample', fileSpeed: 'slow' }, async (scene) => {
  await openSettingsRow(scene, 'backup.title');
  const backup = await receiveFile(scene.page, () => scene.press('backup.start'));
  await scene.press('common.back');
  await deleteShelf(scene, /^Middle shelf/);
  await openSettingsRow(scene, 'backup.title');
  await pickFile(scene, 'restore.start', backup);
  await scene.page.getByText(/[3-6]\d\s?%/).waitFor();
  await scene.capture('data-restore-progress');
  await scene.page.getByRole('dialog', { name: scene.t('restore.title') }).waitFor();
  await scene.capture('data-restore');
});

defineScene('data recently deleted', { scenario: 'sample' }, async (scene) => {
  await deleteShelf(scene, /^Middle shelf/);
  await deleteBin(scene, { shelfName: /^Top shelf/, binName: /^B003/, itemName: /^Gloves/ });
  await openSettingsRow(scene, 'recentlyDeleted.title');
  await scene.capture('data-deleted');
  await scene.pressNamed(/^B003/);
  await scene.capture('data-deleted-menu');
  await scene.press('recentlyDeleted.purge');
  await scene.capture('data-deleted-purge');
});

defineScene('data longest', { scenario: 'longest' }, async (scene) => {
  await openSettingsRow(scene, 'backup.title');
  const csv = await receiveFile(scene.page, () => pressRow(scene, 'csvExport.start'));
  await scene.press('common.back');
  await deleteBin(scene, { shelfName: /^Metal rack/, binName: /^B1000/, itemName: /^Waterproof/ });
  await openSettingsRow(scene, 'recentlyDeleted.title');
  await scene.capture('data-longest-deleted');
  await scene.press('common.back');
  await pressRow(scene, 'backup.title');
  await pickFile(scene, 'csvImport.start', csv);
  await scene.capture('data-longest-import');
});

defineScene('data viewer', { scenario: 'sample', role: 'viewer' }, async (scene) => {
  await openSettingsRow(scene, 'backup.viewerTitle');
  await scene.capture('data-viewer');
});
