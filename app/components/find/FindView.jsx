import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import FindOverview from './FindOverview';
import styles from './FindView.styles';
import ListeningState from './ListeningState';
import SearchField from './SearchField';
import SearchResults from './SearchResults';
import VoiceErrorState from './VoiceErrorState';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useVoiceSearch } from '../../hooks/useVoiceSearch';
import LoadingState from '../LoadingState';
import Screen from '../Screen';
import TitleHeader from '../TitleHeader';

/** `request` is null, or an object from showFind. Each new one is acted on once. */
export default function FindView({ request, selectedBinId, onOpenBin }) {
  const { t } = useTranslation();
  const { status } = useSnapshot();
  const inputRef = useRef(null);
  const { text, query, typeText, replaceText } = useSearchQuery();
  const results = useSearchResults(query);
  const voice = useVoiceSearch(replaceText);
  const isListening = ['starting', 'listening'].includes(voice.state.status);

  function startTyping() {
    voice.cancelListening();
    inputRef.current.focus();
  }

  function clearText() {
    replaceText('');
    startTyping();
  }

  function handleChangeText(nextText) {
    voice.cancelListening();
    typeText(nextText);
  }

  function openBin(binId) {
    Keyboard.dismiss();
    onOpenBin(binId);
  }

  const handleRequest = useEffectEvent(() => {
    if (request.isListening) {
      voice.startListening();
    } else if (request.query) {
      voice.cancelListening();
      replaceText(request.query);
    } else {
      clearText();
    }
  });
  useEffect(() => {
    if (request) handleRequest();
  }, [request]);

  function renderBody() {
    if (isListening) {
      return (
        <ListeningState
          state={voice.state}
          onFinish={voice.finishListening}
          onCancel={voice.cancelListening}
        />
      );
    }
    if (voice.state.status === 'failed') {
      return (
        <VoiceErrorState
          error={voice.state.error}
          onRetry={voice.startListening}
          onDownload={voice.downloadModel}
          onType={startTyping}
        />
      );
    }
    if (status === 'loading') return <LoadingState />;
    const listProps = { selectedBinId, onOpenBin: openBin };
    return query ? (
      <SearchResults query={query} results={results} {...listProps} />
    ) : (
      <FindOverview {...listProps} />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen
        header={
          <TitleHeader title={t('tabs.Find')}>
            <SearchField
              ref={inputRef}
              text={text}
              isListening={isListening}
              onChangeText={handleChangeText}
              onClear={clearText}
              onStartListening={voice.startListening}
              onCancelListening={voice.cancelListening}
            />
          </TitleHeader>
        }
      >
        {renderBody()}
      </Screen>
    </KeyboardAvoidingView>
  );
}
