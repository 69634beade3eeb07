import BinContents from './BinContents';
import RemovedBinState from './RemovedBinState';
import { useSnapshot } from '../../context/InventoryContext';

/** Bin Detail, as a screen or a pane. `onClose` is optional, and `isPane` shows it as a cross. */
export default function BinDetail({ binId, isPane = false, onClose }) {
  const bin = useSnapshot().binsById.get(binId);
  if (!bin) return <RemovedBinState onClose={onClose} />;
  return <BinContents key={bin.id} bin={bin} isPane={isPane} onClose={onClose} />;
}
