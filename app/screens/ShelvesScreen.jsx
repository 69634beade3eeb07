import { useState } from 'react';

import ToteDrawing from '../components/drawings/ToteDrawing';
import PanePlaceholder from '../components/layout/PanePlaceholder';
import SplitPanes from '../components/layout/SplitPanes';
import ShelfView from '../components/shelves/ShelfView';
import ShelvesView from '../components/shelves/ShelvesView';
import { useSnapshot } from '../context/InventoryContext';
import { useLayout } from '../context/LayoutContext';
import { useTranslation } from '../context/TranslationContext';
import { showBin } from '../navigation/actions';
import { selectShelfOrFirst } from '../store/selectors';

const LIST_PANE_WIDTH = 420;

export default function ShelvesScreen({ navigation }) {
  const { t } = useTranslation();
  const { kind, primarySize } = useLayout();
  const [chosenShelfId, setChosenShelfId] = useState(null);
  const paneShelf = selectShelfOrFirst(useSnapshot(), chosenShelfId);
  const isSplit = kind !== 'single';
  const openShelf = isSplit
    ? setChosenShelfId
    : (shelfId) => navigation.navigate('Shelf', { shelfId });

  return (
    <SplitPanes
      primaryWidth={Math.min(LIST_PANE_WIDTH, primarySize)}
      primary={
        <ShelvesView selectedShelfId={isSplit ? paneShelf?.id : null} onOpenShelf={openShelf} />
      }
      secondary={
        paneShelf ? (
          <ShelfView shelfId={paneShelf.id} onOpenBin={(binId) => showBin(navigation, binId)} />
        ) : (
          <PanePlaceholder
            drawing={<ToteDrawing isAbsent />}
            title={t('aside.noShelf.title')}
            message={t('aside.noShelf.message')}
          />
        )
      }
    />
  );
}
