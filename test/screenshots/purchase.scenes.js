const { defineScene } = require('./defineScene');

const FREE_SETTINGS = { scenario: 'free' };

const getUnlockLabel = (t) => new RegExp(`^${t('purchase.unlockFor', { price: '' })}`);

defineScene('purchase outcomes', FREE_SETTINGS, async (scene) => {
  const { page, t, openTab, press, pressNamed, setOption, capture } = scene;
  const captureNotice = async (code, name) => {
    await page.getByText(t(`errors.${code}`)).waitFor({ state: 'attached' });
    await capture(name);
  };

  await openTab('Settings');
  await capture('purchase-settings-free');
  await press('purchase.unlock');
  await page.getByRole('button', { name: getUnlockLabel(t) }).waitFor();
  await capture('purchase-sheet');
  await press('purchase.restore');
  await captureNotice('NOTHING_TO_RESTORE', 'purchase-nothing-to-restore');

  for (const outcome of ['cancelled', 'failed', 'pending']) {
    await setOption('purchase', outcome);
    await pressNamed(getUnlockLabel(t));
    await captureNotice(`PURCHASE_${outcome.toUpperCase()}`, `purchase-${outcome}`);
  }

  await press('common.close');
  await capture('purchase-settings-pending');
  await setOption('approvePurchase');
  await capture('purchase-settings-unlocked');
});

defineScene('purchase without the store', FREE_SETTINGS, async (scene) => {
  const { page, t, openTab, press, setOption, capture } = scene;
  await openTab('Settings');
  await setOption('purchase', 'unreachable');
  await press('purchase.unlock');
  await page.getByRole('button', { name: t('common.tryAgain') }).waitFor();
  await capture('purchase-unreachable');
  await setOption('purchase', 'slow');
  await press('common.tryAgain');
  await capture('purchase-loading');
});

defineScene(
  'purchase past the limit',
  { scenario: 'sample', entitlement: 'locked' },
  async (scene) => {
    const { page, t, openTab, press, pressNamed, capture } = scene;
    await openTab('Settings');
    await capture('purchase-settings-over-limit');
    await openTab('Shelves');
    await pressNamed(/^Top shelf/);
    await press('shelf.newBin');
    await page.getByRole('button', { name: getUnlockLabel(t) }).waitFor();
    await capture('purchase-sheet-limit');
    await pressNamed(getUnlockLabel(t));
    await page.getByRole('dialog', { name: t('newBin.title') }).waitFor();
    await capture('purchase-completed');
  },
);

defineScene('purchase by family', { ...FREE_SETTINGS, entitlement: 'family' }, async (scene) => {
  await scene.openTab('Settings');
  await scene.capture('purchase-settings-family');
});
