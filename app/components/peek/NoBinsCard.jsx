import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import styles from './NoBinsCard.styles';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useShelfCreation } from '../../hooks/useShelfCreation';
import { showTab } from '../../navigation/actions';
import { selectWritableZones } from '../../store/selectors';
import AppText from '../AppText';
import Button from '../Button';

export default function NoBinsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const addShelf = useShelfCreation();
  const canAddBins = selectWritableZones(snapshot).length > 0;

  function startSetup() {
    showTab(navigation, 'Shelves');
    return snapshot.shelvesById.size === 0 ? addShelf() : undefined;
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.card}
      contentContainerStyle={styles.content}
    >
      <AppText role="heading" variant="headline">
        {t('peek.noBins.title')}
      </AppText>
      <AppText color="secondaryText">
        {t(canAddBins ? 'peek.noBins.message' : 'peek.noBins.viewerMessage')}
      </AppText>
      {canAddBins && (
        <Button label={t('peek.noBins.action')} onPress={startSetup} style={styles.action} />
      )}
    </ScrollView>
  );
}
