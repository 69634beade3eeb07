import uniq from 'lodash/uniq';
import { View } from 'react-native';

import styles from './GuideCard.styles';
import { useOpenBins } from './useOpenBins';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectBinPathText, selectBinsWithAlias } from '../../store/selectors';
import { getBinLabel } from '../../utils/bins/getBinLabel';
import AppText from '../AppText';
import BinChip from '../bins/BinChip';
import BinThumbnail from '../bins/BinThumbnail';
import Button from '../Button';
import Touchable from '../Touchable';

const THUMBNAIL_SIZE = 52;

function getTitle(t, { query }, targets) {
  const [{ bin, items }] = targets;
  if (targets.length > 1) {
    const count = targets.length;
    return query ? t('peek.guide.query', { query, count }) : t('common.binCount', { count });
  }
  if (items.length === 0) return t('peek.guide.bin', { label: getBinLabel(bin) });
  return items.map((item) => item.name).join(', ');
}

function TargetSummary({ guide, targets, onOpenBin }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const openBins = useOpenBins(onOpenBin);

  const bins = targets.map((target) => target.bin);
  const [bin] = bins;
  const title = getTitle(t, guide, targets);
  const paths = uniq(bins.map((targetBin) => selectBinPathText(snapshot, targetBin)));
  const items = targets.flatMap((target) => target.items);
  const isTakenOut = items.length > 0 && items.every((item) => item.checkedOutAt);
  const hasSharedAlias = selectBinsWithAlias(snapshot, bin.labelAlias, bin.id).length > 0;
  const binIds = bins.map(({ id }) => id);

  return (
    <Touchable onPress={() => openBins(binIds, { title })} style={styles.summary}>
      <BinThumbnail bin={bin} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={bins.length > 1 ? 2 : 1}>
          {title}
        </AppText>
        <View style={styles.destination}>
          {bins.length === 1 && <BinChip bin={bin} hasCode={hasSharedAlias} />}
          <AppText variant="secondary" color="secondaryText" numberOfLines={2} style={styles.path}>
            {paths.join(', ')}
          </AppText>
        </View>
        {isTakenOut && (
          <AppText variant="caption" color="accentText">
            {t('common.takenOut')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** Says what is being looked for and which shelf to walk to. `targets` are GuideTargets. */
export default function GuideCard({ guide, targets, onOpenBin, onDone }) {
  const { t } = useTranslation();
  const isItemGuide = guide.targets.some((target) => target.itemId);

  return (
    <View style={styles.card}>
      {targets.length > 0 ? (
        <TargetSummary guide={guide} targets={targets} onOpenBin={onOpenBin} />
      ) : (
        <AppText aria-live="polite" variant="row" style={styles.removed}>
          {t(isItemGuide ? 'peek.guide.itemRemoved' : 'bin.removed')}
        </AppText>
      )}
      <Button isCompact variant="secondary" label={t('common.done')} onPress={onDone} />
    </View>
  );
}
