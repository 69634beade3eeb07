import ShelfView from './ShelfView';
import { useLayout } from '../../context/LayoutContext';
import { useTranslation } from '../../context/TranslationContext';
import BinDetail from '../bins/BinDetail';
import ToteDrawing from '../drawings/ToteDrawing';
import PanePlaceholder from '../layout/PanePlaceholder';
import SplitPanes from '../layout/SplitPanes';
import PeekView from '../peek/PeekView';

const ignoreEvent = () => {};

/**
 * A shelf and its open bin, if any. Side by side they show together. A phone shows the bin, or
 * else the shelf, and tabletop posture puts that one below the camera.
 */
export default function ShelfPanes({ shelfId, binId, onOpenBin, onBack, onCloseBin }) {
  const { t } = useTranslation();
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
      <PanePlaceholder
        drawing={<ToteDrawing />}
        title={t('aside.chooseBin.title')}
        message={t('aside.chooseBin.message')}
      />
    );
    return <SplitPanes primary={shelfView} secondary={binPane} />;
  }

  const content = binId ? <BinDetail binId={binId} onClose={onBack} /> : shelfView;
  if (kind === 'single') return <SplitPanes primary={content} />;
  const camera = (
    <PeekView isCompact guide={null} onOpenBin={onOpenBin} onVisibleBinsChange={ignoreEvent} />
  );
  return <SplitPanes primary={camera} secondary={content} />;
}
