import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { describeUsage } from './describeUsage';
import PurchaseBenefits from './PurchaseBenefits';
import PurchaseNotice from './PurchaseNotice';
import styles from './PurchaseSheet.styles';
import UsageMeter from './UsageMeter';
import { useEntitlement } from '../../context/EntitlementContext';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useHaptics } from '../../hooks/useHaptics';
import { usePurchase } from '../../hooks/usePurchase';
import { selectOwnBinCount } from '../../store/selectors';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../sheets/Sheet';

function UnlockButton({ purchase }) {
  const { t } = useTranslation();
  const { activity, displayPrice, buyUnlock, reloadProduct } = purchase;
  const isDisabled = activity !== null;

  if (activity === 'loading') {
    return <Button isLoading label={t('purchase.loadingPrice')} onPress={reloadProduct} />;
  }
  if (!displayPrice) {
    return <Button label={t('common.tryAgain')} isDisabled={isDisabled} onPress={reloadProduct} />;
  }
  return (
    <Button
      label={t('purchase.unlockFor', { price: displayPrice })}
      isLoading={activity === 'buying'}
      isDisabled={isDisabled}
      onPress={buyUnlock}
    />
  );
}

/** Resolves to true once the app is unlocked: by a purchase, a restore or a later approval. */
export default function PurchaseSheet({ onClose }) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { unlocked, isAwaitingApproval } = useEntitlement();
  const binCount = selectOwnBinCount(useSnapshot());
  const purchase = usePurchase();

  const handleUnlock = useEffectEvent(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('purchase.unlocked'));
    onClose(true);
  });
  useEffect(() => {
    if (unlocked) handleUnlock();
  }, [unlocked]);

  const noticeCode = purchase.noticeCode ?? (isAwaitingApproval ? 'PURCHASE_PENDING' : null);
  return (
    <Sheet
      title={t('purchase.title')}
      onDismiss={onClose}
      footer={
        <>
          <UnlockButton purchase={purchase} />
          <Button
            isCompact
            variant="plain"
            label={t('purchase.restore')}
            isLoading={purchase.activity === 'restoring'}
            isDisabled={purchase.activity !== null}
            onPress={purchase.restoreUnlock}
          />
        </>
      }
    >
      {noticeCode && <PurchaseNotice code={noticeCode} />}
      <View style={styles.usage}>
        <UsageMeter binCount={binCount} />
        <AppText variant="secondary" color="secondaryText">
          {describeUsage(t, binCount)}
        </AppText>
      </View>
      <PurchaseBenefits />
    </Sheet>
  );
}
