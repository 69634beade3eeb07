const { defineScene } = require('./defineScene');

defineScene(
  'layouts',
  { scenario: 'sample' },
  async ({ page, t, press, pressNamed, openTab, capture }) => {
    await page.getByTestId('caption-B014').waitFor();
    await capture('layout-peek');
    await page.getByTestId('caption-B014').getByRole('button').dispatchEvent('click');
    await capture('layout-peek-bin');
    await press('bin.editItems');
    await capture('layout-editor');
    await page.reload();
    await openTab('Shelves');
    await capture('layout-shelves');
    await openTab('Settings');
    await capture('layout-settings');
    await openTab('Find');
    await page.getByRole('textbox', { name: t('find.field') }).fill('light');
    await pressNamed(/Light bulbs.*Philips/);
    await capture('layout-find');
    await press('bin.menu');
    await capture('layout-sheet');
  },
);
