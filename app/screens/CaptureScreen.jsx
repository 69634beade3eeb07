import CaptureView from '../components/capture/CaptureView';
import EditableBinGate from '../components/capture/EditableBinGate';

export default function CaptureScreen({ route }) {
  return (
    <EditableBinGate binId={route.params.binId}>
      {(bin) => <CaptureView key={bin.id} bin={bin} />}
    </EditableBinGate>
  );
}
