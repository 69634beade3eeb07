import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakeSpeech } from '../../test/fakes/createFakeSpeech';
import { flushTasks, openTab, pressControl, renderApp } from '../../test/support/renderApp';
import { translations } from '../locales/translations';

const LOCATIONS = { Garage: { Floor: [{ items: ['Snow boots', 'Botas de nieve'] }] } };

async function startVoiceSearch(speechOptions) {
  const services = createFakeServices({ speech: createFakeSpeech(speechOptions) });
  await renderApp({ services, locations: LOCATIONS });
  await openTab('Find');
  await pressControl('Search by voice');
  return services;
}

async function runOnDevice(action) {
  act(action);
  await flushTasks();
}

function speakAndPause(speech, transcript) {
  return runOnDevice(() => {
    speech.emitTranscript(transcript);
    speech.stop();
  });
}

test('shows the words as they come', async () => {
  const { speech } = await startVoiceSearch();
  await runOnDevice(() => speech.emitTranscript('Where are my'));
  expect(screen.getByText('Where are my')).toBeOnTheScreen();
});

test('searches for the item alone when the speaker pauses', async () => {
  const { speech } = await startVoiceSearch();
  await speakAndPause(speech, 'Where are my snow boots?');
  expect(screen.getByDisplayValue('snow boots')).toBeOnTheScreen();
  expect(screen.getByText('1 item in 1 bin')).toBeOnTheScreen();
});

test('listens in the app’s language', async () => {
  const services = createFakeServices({ languageTag: 'es-MX' });
  await renderApp({ services, locations: LOCATIONS });
  await openTab('Buscar');
  await pressControl('Buscar por voz');
  expect(services.speech.listenedLocales).toEqual(['es-ES']);
});

test('starts listening from the microphone on Peek', async () => {
  const { services } = await renderApp({ locations: LOCATIONS });
  await pressControl(translations.en.peek.findByVoice);
  expect(services.speech.isListening()).toBe(true);
});

test('searches for the words heard before a failure', async () => {
  const { speech } = await startVoiceSearch();
  await runOnDevice(() => {
    speech.emitTranscript('snow boots');
    speech.failWith('SPEECH_FAILED');
  });
  expect(screen.getByDisplayValue('snow boots')).toBeOnTheScreen();
});

test('discards the words when the user stops the microphone', async () => {
  const { speech } = await startVoiceSearch();
  await runOnDevice(() => speech.emitTranscript('snow'));
  await pressControl('Stop listening');
  expect(screen.getByText('Recently updated')).toBeOnTheScreen();
});

test('stops listening when the user leaves Find', async () => {
  const { speech } = await startVoiceSearch();
  await openTab('Shelves');
  expect(speech.isListening()).toBe(false);
});

test('stops listening when the app goes to the background', async () => {
  const { speech, appState } = await startVoiceSearch();
  await runOnDevice(() => appState.setForeground(false));
  expect(speech.isListening()).toBe(false);
});

test('says that nothing was heard, and listens again on request', async () => {
  const { speech } = await startVoiceSearch();
  await speakAndPause(speech, '');
  expect(screen.getByText('Didn’t hear anything')).toBeOnTheScreen();
  await pressControl('Try again');
  expect(speech.isListening()).toBe(true);
});

test('says when listening fails', async () => {
  const { speech } = await startVoiceSearch();
  await runOnDevice(() => speech.failWith('SPEECH_FAILED'));
  expect(screen.getByText('Couldn’t listen')).toBeOnTheScreen();
});

test('leads to Settings when the microphone is denied', async () => {
  const { linking } = await startVoiceSearch({ isPermitted: false });
  await pressControl('Open Settings');
  expect(linking.settingsOpenCount).toBe(1);
});

test('never listens in a language that the device cannot recognize by itself', async () => {
  const { speech } = await startVoiceSearch({ installedLocales: ['es-ES'] });
  expect(screen.getByText('Voice search isn’t available')).toBeOnTheScreen();
  expect(speech.listenedLocales).toEqual([]);
});

test('returns to the field on "Type instead"', async () => {
  await startVoiceSearch({ installedLocales: [] });
  await pressControl('Type instead');
  expect(screen.getByText('Recently updated')).toBeOnTheScreen();
});

test('offers to download a missing language', async () => {
  const { speech } = await startVoiceSearch({
    installedLocales: [],
    downloadableLocales: ['en-US'],
  });
  await pressControl('Download English');
  expect(speech.downloadedLocales).toEqual(['en-US']);
});
