import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useIsLookingForBins } from '../../hooks/useIsLookingForBins';
import { getBinLabel } from '../../utils/bins/getBinLabel';
import StatusPill from '../StatusPill';

/** `pulseStrength` is null while no target of the guide is in view. */
export default function PeekStatus({ labelCount, targetsByBinId, pulseStrength }) {
  const { t } = useTranslation();
  const { status, bins } = useSnapshot();
  const isLookingForBins = useIsLookingForBins();

  if (status !== 'ready' || (isLookingForBins && bins.length === 0)) {
    return <StatusPill message={t('peek.status.loading')} />;
  }
  if (targetsByBinId.size > 0 && pulseStrength) {
    return <StatusPill icon="pulse" message={t(`peek.status.${pulseStrength}`)} />;
  }
  if (targetsByBinId.size > 0) {
    const [{ bin }] = targetsByBinId.values();
    const params = { count: targetsByBinId.size, label: getBinLabel(bin) };
    return <StatusPill icon="scan-outline" message={t('peek.status.searching', params)} />;
  }
  if (labelCount === 0)
    return <StatusPill icon="scan-outline" message={t('peek.status.noLabel')} />;
  return <StatusPill message={t('peek.status.inView', { count: labelCount })} />;
}
