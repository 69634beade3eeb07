import RemovedBinState from '../components/bins/RemovedBinState';
import SplitPanes from '../components/layout/SplitPanes';
import ShelfPanes from '../components/shelves/ShelfPanes';
import { useSnapshot } from '../context/InventoryContext';

export default function BinScreen({ navigation, route }) {
  const bin = useSnapshot().binsById.get(route.params.binId);
  if (!bin) return <SplitPanes primary={<RemovedBinState onClose={navigation.goBack} />} />;

  return (
    <ShelfPanes
      shelfId={bin.shelfId}
      binId={bin.id}
      onOpenBin={(binId) => navigation.setParams({ binId })}
      onCloseBin={navigation.goBack}
      onBack={navigation.goBack}
    />
  );
}
