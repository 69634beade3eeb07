import PhotoImage from './PhotoImage';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import DrawnTote from '../bins/DrawnTote';
import Touchable from '../Touchable';

/** One page of BinPhotoPager. The drawn tote stands in until the file has synced to this device. */
export default function PagerPhoto({ photo, code, label, style, onPress }) {
  const uri = usePhotoUri(photo, 'full');
  return (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {uri ? <PhotoImage uri={uri} /> : <DrawnTote code={code} />}
    </Touchable>
  );
}
