import styles from './SearchField.styles';
import { useTranslation } from '../../context/TranslationContext';
import { MAX_QUERY_LENGTH } from '../../utils/records/limits';
import IconButton from '../IconButton';
import TextField from '../TextField';

export default function SearchField({
  ref,
  text,
  isListening,
  onChangeText,
  onClear,
  onStartListening,
  onCancelListening,
}) {
  const { t } = useTranslation();

  // Touchable ignores presses until a returned promise settles, and listening can take a while.
  function toggleListening() {
    if (isListening) onCancelListening();
    else onStartListening();
  }

  return (
    <TextField
      ref={ref}
      isLabelHidden
      icon="search"
      label={t('find.field')}
      placeholder={t('find.field')}
      value={text}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      containerStyle={styles.field}
      trailing={
        <>
          {text !== '' && (
            <IconButton
              icon="close-circle"
              variant="plain"
              iconSize={20}
              label={t('find.clear')}
              onPress={onClear}
            />
          )}
          <IconButton
            icon="mic"
            variant={isListening ? 'primary' : 'tinted'}
            label={t(isListening ? 'voice.stop' : 'voice.start')}
            onPress={toggleListening}
          />
        </>
      }
    />
  );
}
