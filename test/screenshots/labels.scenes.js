const { defineScene } = require('./defineScene');

const startsWith = (text) => new RegExp(`^${text}`);

async function openLabels({ openTab, press }) {
  await openTab('Shelves');
  await press('shelf.printLabels');
}

async function openWriteSheet({ openTab, pressNamed, press }) {
  await openTab('Shelves');
  await pressNamed(/^Top shelf/);
  await pressNamed(/B014/);
  await press('bin.menu');
  await press('bin.writeTag');
}

defineScene('labels sheet', { scenario: 'sample' }, async (scene) => {
  const { t, press, pressNamed, setOption, capture } = scene;
  await openLabels(scene);
  await capture('labels');

  for (let step = 0; step < 3; step += 1) {
    await press('common.increase', { label: t('labelSheet.startPosition') });
  }
  await pressNamed(t('labelSheet.cutLines'), 'switch');
  await capture('labels-cut-lines');

  await press('labelSheet.nextPage');
  await setOption('printer', 'failing');
  await press('labelSheet.print');
  await capture('labels-failed');
});

defineScene('labels selection', { scenario: 'sample' }, async (scene) => {
  const { t, press, pressNamed, capture } = scene;
  await openLabels(scene);
  await pressNamed(startsWith(t('labelSheet.bins')));
  await press('labelSheet.selection.withoutAlias');
  await capture('labels-selection');
  await press('labelSheet.selection.none');
  await press('common.done');
  await capture('labels-no-selection');
});

defineScene('labels longest', { scenario: 'longest' }, async (scene) => {
  await openLabels(scene);
  await scene.capture('labels-longest');
  await scene.pressNamed(startsWith(scene.t('labelSheet.bins')));
  await scene.capture('labels-selection-longest');
});

defineScene('labels empty', { scenario: 'sample', role: 'editor' }, async (scene) => {
  await openLabels(scene);
  await scene.setOption('remote', 'makeViewer');
  await scene.page.getByText(scene.t('labelSheet.empty.title')).waitFor();
  await scene.capture('labels-empty');
});

defineScene('labels NFC writing', { scenario: 'sample', nfc: 'off' }, async (scene) => {
  const { page, t, press, setOption, capture } = scene;
  await openWriteSheet(scene);
  await capture('nfc-off');

  for (const outcome of ['locked', 'small', 'lost', 'working']) {
    await setOption('nfc', outcome);
    await press('common.tryAgain');
    await capture('nfc-waiting');
    await setOption('tapTag');
    await capture(`nfc-${outcome}`);
  }
  await press('common.done');

  await press('bin.menu');
  await press('bin.delete');
  await press('common.delete');
  await page.getByText(t('common.undo')).waitFor();
  await page.getByText(t('common.undo')).waitFor({ state: 'detached' });
  await setOption('tapTag');
  await capture('link-removed');
});

defineScene(
  'labels NFC scanning',
  { scenario: 'sample' },
  async ({ press, setOption, capture }) => {
    await press('nfc.scan.title');
    await capture('nfc-scan');
    await setOption('tapTag');
    await capture('nfc-scan-blank');
  },
);

const LINKS_BY_NAME = {
  unknown: 'lidless://bin/3F2B8C1E-7A4D-4E9B-B6F0-5C1D2E3A4B5C',
  malformed: 'lidless://bin/B014',
};

for (const [name, link] of Object.entries(LINKS_BY_NAME)) {
  defineScene(`labels ${name} link`, { scenario: 'sample', link }, async ({ page, capture }) => {
    await page.getByRole('dialog').waitFor();
    await capture(`link-${name}`);
  });
}
