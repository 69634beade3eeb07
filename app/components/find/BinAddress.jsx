import { View } from 'react-native';

import styles from './BinAddress.styles';
import { useSnapshot } from '../../context/InventoryContext';
import { selectBinPathText } from '../../store/selectors';
import AppText from '../AppText';
import BinChip from '../bins/BinChip';

/** Where to walk: the bin's label, then its shelf and location, which wrap when space is short. */
export default function BinAddress({ bin, hasCode }) {
  const snapshot = useSnapshot();
  // A list row can render once more after its bin was deleted.
  const currentBin = snapshot.binsById.get(bin.id);
  if (!currentBin) return null;

  return (
    <View style={styles.address}>
      <BinChip bin={currentBin} hasCode={hasCode} />
      <AppText variant="secondary" color="secondaryText" style={styles.path}>
        {selectBinPathText(snapshot, currentBin)}
      </AppText>
    </View>
  );
}
