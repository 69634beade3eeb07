import { useCallback, useState } from 'react';

import BinDetail from '../components/bins/BinDetail';
import RackDrawing from '../components/drawings/RackDrawing';
import PanePlaceholder from '../components/layout/PanePlaceholder';
import SplitPanes from '../components/layout/SplitPanes';
import PeekView from '../components/peek/PeekView';
import ShelfView from '../components/shelves/ShelfView';
import { useInventoryStore, useSnapshot } from '../context/InventoryContext';
import { useLayout } from '../context/LayoutContext';
import { useTranslation } from '../context/TranslationContext';
import { useBinPane } from '../hooks/useBinPane';
import { selectShelfInView, selectShelfOrFirst } from '../store/selectors';

export default function PeekScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { kind } = useLayout();
  const store = useInventoryStore();
  const snapshot = useSnapshot();
  // In book posture a bin opens beside its shelf instead.
  const { paneBinId, openBin, closeBin } = useBinPane(['wide', 'tabletop']);
  const [inView, setInView] = useState({ binIds: [], shelfId: null });
  const guide = route.params?.guide ?? null;

  const handleVisibleBinsChange = useCallback(
    (binIds) =>
      setInView(({ shelfId }) => ({
        binIds,
        shelfId: selectShelfInView(store.getSnapshot(), binIds, shelfId),
      })),
    [store],
  );

  function renderSidePane() {
    if (paneBinId) return <BinDetail isPane binId={paneBinId} onClose={closeBin} />;
    const shelf = selectShelfOrFirst(snapshot, inView.shelfId);
    if (!shelf) {
      return (
        <PanePlaceholder
          drawing={<RackDrawing />}
          title={t('aside.noShelf.title')}
          message={t('aside.noShelf.message')}
        />
      );
    }
    const highlightedBinIds = guide ? guide.targets.map(({ binId }) => binId) : inView.binIds;
    return (
      <ShelfView shelfId={shelf.id} highlightedBinIds={highlightedBinIds} onOpenBin={openBin} />
    );
  }

  return (
    <SplitPanes
      primary={
        <PeekView
          guide={guide}
          isCompact={kind === 'tabletop'}
          onEndGuide={() => navigation.setParams({ guide: null })}
          onOpenBin={openBin}
          onVisibleBinsChange={handleVisibleBinsChange}
        />
      }
      secondary={renderSidePane()}
    />
  );
}
