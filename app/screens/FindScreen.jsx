import FindView from '../components/find/FindView';
import { showBin } from '../navigation/actions';

export default function FindScreen({ navigation, route }) {
  return (
    <FindView
      request={route.params?.request ?? null}
      selectedBinId={null}
      onOpenBin={(binId) => showBin(navigation, binId)}
    />
  );
}
