import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import ToteDrawing from '../drawings/ToteDrawing';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

export default function RemovedBinState({ onClose }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        drawing={<ToteDrawing isAbsent />}
        title={t('bin.removed')}
        message={t('common.removedMessage')}
      >
        {onClose && <Button label={t('common.back')} onPress={onClose} />}
      </EmptyState>
    </Screen>
  );
}
