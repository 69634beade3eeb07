import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { createSpeech } from './speech';

jest.mock('expo-speech-recognition', () => {
  const events = require('../utils/events/createEmitter').createEmitter();
  return {
    ExpoSpeechRecognitionModule: {
      emit: events.emit,
      addListener: (eventName, listener) => ({
        remove: events.subscribe((name, event) => name === eventName && listener(event)),
      }),
      start: jest.fn(),
      setAudioSessionActiveIOS: jest.fn(),
    },
  };
});
jest.mock('../../modules/speech-locales', () => ({ listOnDeviceLocales: async () => ['en-US'] }));

const { emit, setAudioSessionActiveIOS, start } = ExpoSpeechRecognitionModule;
const logger = { warn: jest.fn() };
const speech = createSpeech({ logger });
const listen = (onTranscript = () => {}) =>
  speech.listen({ locale: 'en-US', hints: [], onTranscript });

test('lists only the locales that iOS recognizes on the device', async () => {
  expect(await speech.listLocales()).toEqual({
    installedLocales: ['en-US'],
    downloadableLocales: [],
  });
});

test('requires on-device recognition', async () => {
  const listening = listen();
  emit('end');
  await listening;
  expect(start).toHaveBeenLastCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true }),
  );
});

test('reports transcripts until the session ends', async () => {
  const onTranscript = jest.fn();
  const listening = listen(onTranscript);
  emit('result', { results: [{ transcript: 'tent' }] });
  emit('result', { results: [] });
  emit('end');
  await listening;
  emit('result', { results: [{ transcript: 'late' }] });
  expect(onTranscript.mock.calls).toEqual([['tent']]);
});

test.each([
  ['no-speech', 'NO_SPEECH'],
  ['not-allowed', 'MICROPHONE_DENIED'],
  ['language-not-supported', 'SPEECH_UNSUPPORTED'],
  ['audio-capture', 'SPEECH_FAILED'],
])('rejects the native error %s with %s', async (error, code) => {
  const listening = listen();
  emit('error', { error, message: '' });
  await expect(listening).rejects.toMatchObject({ code });
});

test('logs a failure to deactivate the audio session', () => {
  const error = new Error('The session is busy');
  setAudioSessionActiveIOS.mockImplementationOnce(() => {
    throw error;
  });
  emit('end');
  expect(logger.warn).toHaveBeenCalledWith(expect.any(String), error);
});
