import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useBinActions } from '../../hooks/useBinActions';
import { startGuidance } from '../../navigation/actions';
import { selectBinPathText, selectHasDuplicateCode } from '../../store/selectors';
import ActionTiles from '../ActionTiles';
import AppText from '../AppText';
import Button from '../Button';
import styles from './BinSummary.styles';
import DuplicateCodeBanner from './DuplicateCodeBanner';
import DraftBanner from '../capture/DraftBanner';
import ZoneBadge from '../shelves/ZoneBadge';

/** What Bin Detail shows between the photo and the items. */
export default function BinSummary({ bin, canEdit }) {
  const { t, formatDateTime } = useTranslation();
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const { moveBinsToShelf, printBinLabels } = useBinActions();
  const guideToBin = () =>
    startGuidance(navigation, { targets: [{ binId: bin.id, itemId: null }] });
  if (!snapshot.binsById.has(bin.id)) return null;

  const actions = [
    {
      icon: 'camera-outline',
      title: t('bin.addPhotos'),
      onPress: () => navigation.navigate('Capture', { binId: bin.id }),
    },
    { icon: 'navigate-outline', title: t('common.guideMe'), onPress: guideToBin },
    { icon: 'print-outline', title: t('bin.printLabel'), onPress: () => printBinLabels([bin]) },
    { icon: 'arrow-redo-outline', title: t('common.move'), onPress: () => moveBinsToShelf([bin]) },
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="row">
          {selectBinPathText(snapshot, snapshot.binsById.get(bin.id))}
        </AppText>
        <View style={styles.details}>
          <AppText variant="secondary" color="secondaryText">
            {t('bin.updated', { time: formatDateTime(bin.updatedAt) })}
          </AppText>
          <ZoneBadge zoneId={bin.zoneId} />
        </View>
      </View>
      {canEdit ? (
        <ActionTiles actions={actions} />
      ) : (
        <Button icon="navigate" label={t('common.guideMe')} onPress={guideToBin} />
      )}
      {canEdit && <DraftBanner binId={bin.id} />}
      {canEdit && selectHasDuplicateCode(snapshot, bin) && <DuplicateCodeBanner bin={bin} />}
    </View>
  );
}
