import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsForeground } from './useAppState';
import { useHaptics } from './useHaptics';
import { useInventoryStore } from '../context/InventoryContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useTranslation } from '../context/TranslationContext';
import { createVoiceSession } from '../utils/voice/createVoiceSession';
import { extractItemQuery } from '../utils/voice/extractItemQuery';
import { listSpeechHints } from '../utils/voice/listSpeechHints';

const IDLE_STATE = { status: 'idle' };

/**
 * Listens for one question and passes the item that it asks for to `onQuery`. `state.status` is
 * 'idle', 'starting', 'listening' with a `transcript`, or 'failed' with an `error`.
 */
export function useVoiceSearch(onQuery) {
  const { speech, logger } = useServices();
  const { t, language, languageTag } = useTranslation();
  const store = useInventoryStore();
  const { showToast, showError } = useToast();
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [state, setState] = useState(IDLE_STATE);
  const sessionRef = useRef(null);

  function cancelListening() {
    sessionRef.current?.cancel();
    setState(IDLE_STATE);
  }

  async function startListening() {
    if (state.status === 'starting' || state.status === 'listening') return;
    Keyboard.dismiss();
    playHaptic('light');
    setState({ status: 'starting' });
    sessionRef.current = createVoiceSession({
      speech,
      appLocale: { language, languageTag },
      hints: listSpeechHints(store.getSnapshot().bins),
      onTranscript: (transcript) => setState({ status: 'listening', transcript }),
    });

    try {
      const transcript = await sessionRef.current.run();
      if (transcript === null) return;
      setState(IDLE_STATE);
      onQuery(extractItemQuery(transcript));
    } catch (error) {
      logger.warn('Voice search failed', error);
      setState({ status: 'failed', error });
    }
  }

  function downloadModel() {
    speech.downloadModel(state.error.locale).catch(showError);
    showToast({ message: t('voice.downloadRequested') });
    setState(IDLE_STATE);
  }

  const handleLeave = useEffectEvent(cancelListening);
  useEffect(() => (isFocused ? () => handleLeave() : undefined), [isFocused]);

  // Android reports the background during its permission prompt, which precedes 'listening'.
  const handleBackground = useEffectEvent(() => {
    if (state.status !== 'starting') cancelListening();
  });
  useEffect(() => (isForeground ? () => handleBackground() : undefined), [isForeground]);

  return { state, startListening, finishListening: speech.stop, cancelListening, downloadModel };
}
