import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import RackDrawing from '../drawings/RackDrawing';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import ShelfBins from './ShelfBins';

/** A shelf's bins, as a screen or a pane. Without `onBack` it has no back button. */
export default function ShelfView({ shelfId, highlightedBinIds = [], onOpenBin, onBack }) {
  const { t } = useTranslation();
  const shelf = useSnapshot().shelvesById.get(shelfId);

  if (!shelf) {
    return (
      <Screen>
        <EmptyState
          drawing={<RackDrawing />}
          title={t('shelf.removed')}
          message={t('common.removedMessage')}
        >
          {onBack && <Button label={t('common.back')} onPress={onBack} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ShelfBins
      key={shelf.id}
      shelf={shelf}
      highlightedBinIds={highlightedBinIds}
      onOpenBin={onOpenBin}
      onBack={onBack}
    />
  );
}
