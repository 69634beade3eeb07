import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useEntitlement } from '../../context/EntitlementContext';
import { useToast } from '../../context/ToastContext';
import { useTranslation } from '../../context/TranslationContext';
import { colors } from '../../theme';
import ListRow from '../ListRow';

export default function RestorePurchaseRow() {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { restore } = useEntitlement();
  const [isRestoring, setIsRestoring] = useState(false);

  async function handlePress() {
    setIsRestoring(true);
    try {
      const isUnlocked = await restore();
      showToast({ message: t(isUnlocked ? 'purchase.restored' : 'errors.NOTHING_TO_RESTORE') });
    } catch (error) {
      if (error.code !== 'PURCHASE_CANCELLED') showError(error);
    } finally {
      setIsRestoring(false);
    }
  }

  return (
    <ListRow
      icon="refresh-outline"
      title={t('purchase.restore')}
      aria-busy={isRestoring}
      trailing={isRestoring && <ActivityIndicator color={colors.accent} />}
      onPress={handlePress}
    />
  );
}
