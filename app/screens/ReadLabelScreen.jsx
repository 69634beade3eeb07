import EditableBinGate from '../components/capture/EditableBinGate';
import ReadLabelView from '../components/capture/ReadLabelView';

export default function ReadLabelScreen({ route }) {
  return (
    <EditableBinGate binId={route.params.binId}>
      {(bin) => <ReadLabelView bin={bin} />}
    </EditableBinGate>
  );
}
