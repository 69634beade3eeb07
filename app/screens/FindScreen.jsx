import BinDetail from '../components/bins/BinDetail';
import ToteDrawing from '../components/drawings/ToteDrawing';
import FindView from '../components/find/FindView';
import PanePlaceholder from '../components/layout/PanePlaceholder';
import SplitPanes from '../components/layout/SplitPanes';
import { useLayout } from '../context/LayoutContext';
import { useTranslation } from '../context/TranslationContext';
import { useBinPane } from '../hooks/useBinPane';

const RESULT_PANE_WIDTH = 560;

export default function FindScreen({ route }) {
  const { t } = useTranslation();
  const { primarySize } = useLayout();
  const { paneBinId, openBin, closeBin } = useBinPane(['wide', 'book', 'tabletop']);

  return (
    <SplitPanes
      primaryWidth={Math.min(RESULT_PANE_WIDTH, primarySize)}
      primary={
        <FindView
          request={route.params?.request ?? null}
          selectedBinId={paneBinId}
          onOpenBin={openBin}
        />
      }
      secondary={
        paneBinId ? (
          <BinDetail isPane binId={paneBinId} onClose={closeBin} />
        ) : (
          <PanePlaceholder
            drawing={<ToteDrawing />}
            title={t('aside.chooseBin.title')}
            message={t('aside.chooseBin.message')}
          />
        )
      }
    />
  );
}
