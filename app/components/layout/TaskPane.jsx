import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectBinPathText } from '../../store/selectors';
import { getBinLabel } from '../../utils/bins/getBinLabel';
import BinThumbnail from '../bins/BinThumbnail';
import ReviewAside from '../capture/ReviewAside';
import IconTile from '../IconTile';
import PanePlaceholder from './PanePlaceholder';
import SplitPanes from './SplitPanes';

const ICON_BY_ROUTE = {
  Reorder: 'swap-vertical',
  Sharing: 'people-outline',
  Sync: 'cloud-done-outline',
  Backup: 'archive-outline',
  RecentlyDeleted: 'trash-outline',
  Privacy: 'lock-closed-outline',
};
const THUMBNAIL_SIZE = 220;

function BinAside({ binId }) {
  const snapshot = useSnapshot();
  const bin = snapshot.binsById.get(binId);
  if (!bin) return null;
  return (
    <PanePlaceholder
      drawing={<BinThumbnail bin={bin} size={THUMBNAIL_SIZE} />}
      title={getBinLabel(bin)}
      message={selectBinPathText(snapshot, bin)}
    />
  );
}

function RouteAside({ routeName }) {
  const { t } = useTranslation();
  return (
    <PanePlaceholder
      drawing={<IconTile isLarge icon={ICON_BY_ROUTE[routeName]} />}
      title={t(`aside.${routeName}.title`)}
      message={t(`aside.${routeName}.message`)}
    />
  );
}

/** Keeps a one-pane screen off the hinge, with the bin or the purpose of the task beside it. */
export default function TaskPane({ routeName, binId, children }) {
  function renderAside() {
    if (!binId) return <RouteAside routeName={routeName} />;
    const binAside = <BinAside binId={binId} />;
    return routeName === 'Review' ? <ReviewAside binId={binId} fallback={binAside} /> : binAside;
  }

  return <SplitPanes primary={children} secondary={renderAside()} />;
}
