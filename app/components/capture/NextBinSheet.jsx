import { useNavigation } from '@react-navigation/native';

import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useBinActions } from '../../hooks/useBinActions';
import { selectBinPath, sortBinsByLabel } from '../../store/selectors';
import { sizes } from '../../theme';
import { getBinLabel } from '../../utils/bins/getBinLabel';
import { findNextBin } from '../../utils/capture/findNextBin';
import BinThumbnail from '../bins/BinThumbnail';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Sheet from '../sheets/Sheet';

/** Confirms that the bin was saved, and offers to go on along its shelf. */
export default function NextBinSheet({ binId, onClose }) {
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  const { addBin } = useBinActions();
  const { t } = useTranslation();
  const bin = snapshot.binsById.get(binId);
  if (!bin) return <Sheet title={t('bin.removed')} onDismiss={onClose} />;

  const { shelf } = selectBinPath(snapshot, bin);
  const nextBin = findNextBin(sortBinsByLabel(shelf.bins), binId);
  const contents = [
    t('common.itemCount', { count: bin.itemCount }),
    t('common.photoCount', { count: bin.photos.length }),
  ];

  function showScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  function addNextBin() {
    onClose();
    return addBin(shelf.id);
  }

  return (
    <Sheet
      title={t('nextBin.title', { label: getBinLabel(bin) })}
      subtitle={contents.join(' · ')}
      onDismiss={onClose}
      footer={<Button variant="secondary" label={t('common.done')} onPress={() => onClose()} />}
    >
      <Card>
        {nextBin && (
          <ListRow
            hasChevron
            leading={<BinThumbnail bin={nextBin} size={sizes.iconTile} />}
            title={t('nextBin.capture', { label: getBinLabel(nextBin) })}
            subtitle={t('nextBin.captureHint')}
            onPress={() => showScreen('Capture', { binId: nextBin.id })}
          />
        )}
        <ListRow
          hasChevron
          icon="add"
          title={t('nextBin.add')}
          subtitle={shelf.name}
          onPress={addNextBin}
        />
        {!bin.labelAlias && (
          <ListRow
            hasChevron
            icon="scan-outline"
            title={t('bin.useExistingLabel')}
            subtitle={t('nextBin.labelHint', { code: bin.code })}
            onPress={() => showScreen('ReadLabel', { binId })}
          />
        )}
      </Card>
    </Sheet>
  );
}
