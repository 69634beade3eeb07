import PeekView from '../components/peek/PeekView';
import { showBin } from '../navigation/actions';

export default function PeekScreen({ navigation, route }) {
  return (
    <PeekView
      guide={route.params?.guide ?? null}
      onEndGuide={() => navigation.setParams({ guide: null })}
      onOpenBin={(binId) => showBin(navigation, binId)}
      onVisibleBinsChange={() => {}}
    />
  );
}
