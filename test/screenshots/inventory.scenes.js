const { defineScene } = require('./defineScene');

async function openTopShelf({ openTab, pressNamed }) {
  await openTab('Shelves');
  await pressNamed(/^Top shelf/);
}

defineScene('inventory first use', {}, async ({ page, t, press, pressNamed, openTab, capture }) => {
  await openTab('Shelves');
  await capture('shelves-empty');
  await press('shelves.addShelf');
  await press('shelfForm.create');
  await capture('shelf-form-invalid');
  await page.getByLabel(t('shelfForm.name')).fill('Top shelf');
  await press('shelfForm.garage');
  await capture('shelf-form');
  await press('shelfForm.create');
  await capture('shelf-empty');
  await press('shelf.newBin');
  await capture('new-bin');
  await press('bin.typeLabel');
  await capture('alias');
  await press('common.close');
  await press('common.close');
  await pressNamed(/^B001/);
  await capture('bin-empty');
  await press('bin.addItems');
  await capture('editor-empty');
  await page.getByLabel(t('editor.addItem')).fill('Tent');
  await press('common.back');
  await capture('discard');
});

defineScene('inventory shelves', { scenario: 'sample' }, async ({ press, openTab, capture }) => {
  await openTab('Shelves');
  await capture('shelves');
  await press('shelves.locationMenu', { name: 'Garage' });
  await capture('location-menu');
  await press('shelves.deleteLocation');
  await capture('location-delete');
  await press('common.cancel');
  await press('reorder.title');
  await capture('reorder');
});

defineScene('inventory shelf', { scenario: 'sample' }, async (scene) => {
  const { press, pressNamed, capture } = scene;
  await openTopShelf(scene);
  await capture('shelf');
  await press('shelf.menu');
  await capture('shelf-menu');
  await press('shelf.selectBins');
  await pressNamed(/^B003/, 'checkbox');
  await capture('shelf-selection');
  await press('common.move');
  await capture('shelf-picker');
  await pressNamed(/^Floor/);
  await capture('shelf-undo');
});

defineScene('inventory bin', { scenario: 'sample' }, async (scene) => {
  const { page, t, press, pressNamed, capture } = scene;
  await openTopShelf(scene);
  await pressNamed(/^B003/);
  await capture('bin');
  await pressNamed(/^Gloves/);
  await capture('item-menu');
  await press('item.takeOut');
  await page.getByLabel(t('item.note')).fill('Luis');
  await capture('item-take-out');
  await press('item.markTakenOut');
  await capture('bin-taken-out');
  await press('bin.menu');
  await capture('bin-menu');
  await press('bin.selectItems');
  await pressNamed(/^Scarf/, 'checkbox');
  await capture('item-selection');
  await press('common.move');
  await capture('bin-picker');
});

defineScene('inventory editor', { scenario: 'sample' }, async (scene) => {
  const { press, pressNamed, setOption, capture } = scene;
  await openTopShelf(scene);
  await pressNamed(/^B003/);
  await press('bin.editItems');
  await capture('editor');
  await press('editor.edit', { name: 'Snow boots' });
  await capture('item-form');
  await press('common.delete');
  await setOption('disk', 'full');
  await press('common.save');
  await capture('editor-disk-full');
});

defineScene(
  'inventory longest',
  { scenario: 'longest' },
  async ({ press, pressNamed, openTab, capture }) => {
    await openTab('Shelves');
    await capture('longest-shelves');
    await pressNamed(/^Metal rack/);
    await capture('longest-shelf');
    await pressNamed(/^B1000/);
    await capture('longest-bin');
    await press('bin.editItems');
    await capture('longest-editor');
  },
);

defineScene('inventory viewer', { scenario: 'sample', role: 'viewer' }, async (scene) => {
  await scene.openTab('Shelves');
  await scene.page.getByText('Top shelf').last().waitFor();
  await scene.capture('viewer-shelves');
  await scene.pressNamed(/^Top shelf/);
  await scene.pressNamed(/^B003/);
  await scene.capture('viewer-bin');
});

defineScene(
  'inventory settings',
  { scenario: 'free' },
  async ({ t, press, pressNamed, openTab, capture }) => {
    await openTab('Settings');
    await capture('settings');
    await pressNamed(new RegExp(`^${t('settings.language')}`));
    await capture('language');
    await press('common.close');
    await pressNamed(new RegExp(t('privacy.title')));
    await capture('privacy');
  },
);

defineScene('inventory database error', { disk: 'corrupt' }, ({ capture }) =>
  capture('database-error'),
);
