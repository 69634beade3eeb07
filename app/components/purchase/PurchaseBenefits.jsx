import { View } from 'react-native';

import styles from './PurchaseBenefits.styles';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import IconTile from '../IconTile';

const ICON_BY_BENEFIT = { bins: 'infinite', family: 'people', once: 'lock-closed' };

export default function PurchaseBenefits() {
  const { t } = useTranslation();
  return Object.entries(ICON_BY_BENEFIT).map(([benefit, icon]) => (
    <View key={benefit} accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="row">{t(`purchase.benefits.${benefit}.title`)}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {t(`purchase.benefits.${benefit}.detail`)}
        </AppText>
      </View>
    </View>
  ));
}
