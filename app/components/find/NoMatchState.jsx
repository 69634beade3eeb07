import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import ToteDrawing from '../drawings/ToteDrawing';
import EmptyState from '../EmptyState';

/** No result and no suggestion. A viewer gets no `onAdd`. */
export default function NoMatchState({ query, onAdd }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <EmptyState
      drawing={!isKeyboardVisible && <ToteDrawing isAbsent />}
      title={t('find.noMatch.title')}
      message={t('find.noMatch.message', { query })}
    >
      {onAdd && <Button icon="add" label={t('find.noMatch.add')} onPress={onAdd} />}
    </EmptyState>
  );
}
