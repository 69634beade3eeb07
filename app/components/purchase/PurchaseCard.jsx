import { View } from 'react-native';

import { describeUsage } from './describeUsage';
import styles from './PurchaseCard.styles';
import PurchaseSheet from './PurchaseSheet';
import UsageMeter from './UsageMeter';
import { useEntitlement } from '../../context/EntitlementContext';
import { useSnapshot } from '../../context/InventoryContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectOwnBinCount } from '../../store/selectors';
import { FREE_BIN_LIMIT } from '../../utils/records/limits';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';

function getHintKey({ binCount, isAwaitingApproval }) {
  if (isAwaitingApproval) return 'purchase.hints.awaitingApproval';
  return binCount > FREE_BIN_LIMIT ? 'purchase.hints.overLimit' : 'purchase.hints.payOnce';
}

/** The top card of Settings: the use of the free bins, or how the app was unlocked. */
export default function PurchaseCard() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { unlocked, source, isAwaitingApproval } = useEntitlement();
  const binCount = selectOwnBinCount(useSnapshot());

  if (unlocked) {
    return (
      <Card>
        <ListRow
          icon="infinite"
          title={t('purchase.benefits.bins.title')}
          subtitle={t(source === 'family' ? 'purchase.byFamily' : 'purchase.byPurchase')}
          trailing={<Icon name="checkmark-circle" color="accent" />}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={styles.row}>
          <View accessible style={styles.texts}>
            <AppText variant="headline">{describeUsage(t, binCount)}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {t(getHintKey({ binCount, isAwaitingApproval }))}
            </AppText>
          </View>
          <Button
            isCompact
            label={t('purchase.unlock')}
            style={styles.button}
            onPress={() => openSheet(PurchaseSheet)}
          />
        </View>
        <UsageMeter binCount={binCount} />
      </View>
    </Card>
  );
}
