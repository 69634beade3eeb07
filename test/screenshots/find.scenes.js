const { defineScene } = require('./defineScene');

/** Opens Find, and returns a function that types into its field. */
async function openFind({ page, t, openTab }) {
  await openTab('Find');
  return (text) => page.getByRole('textbox', { name: t('find.field') }).fill(text);
}

defineScene('find results', { scenario: 'sample' }, async (scene) => {
  const { capture, press, pressNamed } = scene;
  const typeQuery = await openFind(scene);
  await capture('find-recent');
  await typeQuery('light');
  await capture('find-results');
  await typeQuery('xmas');
  await capture('find-bins');
  await typeQuery('batery');
  await capture('find-suggestions');
  await typeQuery('kayak paddle');
  await capture('find-no-match');
  await press('find.noMatch.add');
  await capture('find-add-to-bin');
  await pressNamed(/B014/);
  await capture('find-added');
  await pressNamed(/^Kayak paddle$/);
  await capture('find-open-bin');
});

defineScene('find longest', { scenario: 'longest' }, async (scene) => {
  const typeQuery = await openFind(scene);
  await scene.capture('find-longest-overview');
  await typeQuery('cord');
  await scene.capture('find-longest-results');
  await typeQuery('M'.repeat(100));
  await scene.capture('find-longest-no-match');
});

defineScene('find empty', { scenario: 'empty' }, async (scene) => {
  await openFind(scene);
  await scene.capture('find-empty');
});

defineScene('find by voice', { scenario: 'sample', voice: 'keepsListening' }, async (scene) => {
  const { page, t, capture, press, setOption } = scene;
  await openFind(scene);
  await press('voice.start');
  await capture('voice-listening');
  await page.getByRole('heading', { name: /\?$/ }).waitFor();
  await capture('voice-transcript');
  await press('common.done');
  await capture('voice-results');

  const codesByOutcome = {
    silence: 'NO_SPEECH',
    failure: 'SPEECH_FAILED',
    denied: 'MICROPHONE_DENIED',
    needsDownload: 'SPEECH_MODEL_MISSING',
    unsupported: 'SPEECH_UNSUPPORTED',
  };
  for (const [outcome, code] of Object.entries(codesByOutcome)) {
    await setOption('voice', outcome);
    await press('voice.start');
    await page.getByText(t(`voice.errorTitles.${code}`)).waitFor();
    await capture(`voice-${outcome}`);
  }
});
