import ShelfPanes from '../components/shelves/ShelfPanes';
import { useBinPane } from '../hooks/useBinPane';

export default function ShelfScreen({ navigation, route }) {
  const { paneBinId, openBin, closeBin } = useBinPane(['wide', 'book']);
  return (
    <ShelfPanes
      shelfId={route.params.shelfId}
      binId={paneBinId}
      onOpenBin={openBin}
      onCloseBin={closeBin}
      onBack={navigation.goBack}
    />
  );
}
