import ShelfView from './ShelfView';
import { useSnapshot } from '../../context/InventoryContext';
import { useLayout } from '../../context/LayoutContext';
import BinDetail from '../bins/BinDetail';
import BinPlaceholder from '../layout/BinPlaceholder';
import SplitPanes from '../layout/SplitPanes';
import PeekView from '../peek/PeekView';

/**
 * A shelf and its open bin, if any. Side by side they show together. A phone shows the bin, or
 * else the shelf, and tabletop posture puts that one below the camera.
 */
export default function ShelfPanes({ shelfId, binId, onOpenBin, onBack, onCloseBin }) {
  const { shelvesById } = useSnapshot();
  const { kind } = useLayout();
  const shelfView = (
    <ShelfView
      shelfId={shelfId}
      highlightedBinIds={[binId]}
      onOpenBin={onOpenBin}
      onBack={onBack}
    />
  );

  if (kind === 'wide' || kind === 'book') {
    const binPane = binId ? (
      <BinDetail isPane binId={binId} onClose={onCloseBin} />
    ) : (
      <BinPlaceholder hasBins={shelvesById.get(shelfId)?.bins.length > 0} />
    );
    return <SplitPanes primary={shelfView} secondary={binPane} />;
  }

  const content = binId ? <BinDetail binId={binId} onClose={onBack} /> : shelfView;
  if (kind === 'single') return <SplitPanes primary={content} />;
  const camera = <PeekView isCompact guide={null} onOpenBin={onOpenBin} />;
  return <SplitPanes primary={camera} secondary={content} />;
}
