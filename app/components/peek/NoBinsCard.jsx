import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import styles from './NoBinsCard.styles';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { showTab } from '../../navigation/actions';
import { selectWritableZones } from '../../store/selectors';
import AppText from '../AppText';
import Button from '../Button';

export default function NoBinsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddBins = selectWritableZones(useSnapshot()).length > 0;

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
        <Button
          label={t('peek.noBins.action')}
          onPress={() => showTab(navigation, 'Shelves')}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
}
