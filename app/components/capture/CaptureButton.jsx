import { useNavigation } from '@react-navigation/native';

import styles from './CaptureButton.styles';
import { useSnapshot } from '../../context/InventoryContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectWritableZones } from '../../store/selectors';
import BinPickerSheet from '../bins/BinPickerSheet';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** Opens Capture for a bin that the user picks or creates. A pure viewer gets nothing. */
export default function CaptureButton() {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const openSheet = useOpenSheet();
  const { t } = useTranslation();
  if (selectWritableZones(snapshot).length === 0) return null;

  async function startCapture() {
    const binId = await openSheet(BinPickerSheet, { title: t('capture.pickBin'), canCreate: true });
    if (binId) navigation.navigate('Capture', { binId });
  }

  return (
    <Touchable aria-label={t('capture.button')} onPress={startCapture} style={styles.button}>
      <Icon name="camera" size={24} color="accent" />
    </Touchable>
  );
}
