import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import FindState from './FindState';
import ToteDrawing from '../drawings/ToteDrawing';

/** No result and no suggestion. A viewer gets no `onAdd`. */
export default function NoMatchState({ query, onAdd }) {
  const { t } = useTranslation();

  return (
    <FindState
      drawing={<ToteDrawing isAbsent />}
      title={t('find.noMatch.title')}
      message={t('find.noMatch.message', { query })}
    >
      {onAdd && <Button icon="add" label={t('find.noMatch.add')} onPress={onAdd} />}
    </FindState>
  );
}
