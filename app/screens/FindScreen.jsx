import BinDetail from '../components/bins/BinDetail';
import FindView from '../components/find/FindView';
import BinPlaceholder from '../components/layout/BinPlaceholder';
import SplitPanes from '../components/layout/SplitPanes';
import { useSnapshot } from '../context/InventoryContext';
import { useLayout } from '../context/LayoutContext';
import { useBinPane } from '../hooks/useBinPane';

const RESULT_PANE_WIDTH = 560;

export default function FindScreen({ route }) {
  const { bins } = useSnapshot();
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
          <BinPlaceholder hasBins={bins.length > 0} />
        )
      }
    />
  );
}
