import { View } from 'react-native';

import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { useAliasPrompt } from '../../hooks/useAliasPrompt';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ListRow from '../ListRow';
import BinChip from './BinChip';
import styles from './NewBinSheet.styles';
import Sheet from '../sheets/Sheet';

/**
 * Tells the user to label the tub of a bin that was just made. Resolves to the route of the next
 * step. `isInPicker` leaves those steps out, because the picker's caller has its own.
 */
export default function NewBinSheet({ binId, isInPicker = false, onClose }) {
  const { t } = useTranslation();
  const bin = useSnapshot().binsById.get(binId);
  const promptForAlias = useAliasPrompt();
  if (!bin) return <Sheet title={t('bin.removed')} onDismiss={onClose} />;

  const nextSteps = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('newBin.typeItems')}
        onPress={() => onClose('EditItems')}
      />
      <Button label={t('bin.addPhotos')} onPress={() => onClose('Capture')} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={t('newBin.title')}
      onDismiss={onClose}
      footer={
        isInPicker ? <Button label={t('common.continue')} onPress={() => onClose()} /> : nextSteps
      }
    >
      <View style={styles.label}>
        <BinChip bin={bin} isLarge />
        <AppText color="secondaryText" style={styles.message}>
          {bin.labelAlias ? t('newBin.aliasSaved') : t('newBin.message', { code: bin.code })}
        </AppText>
      </View>
      <Card>
        <ListRow
          hasChevron
          icon="create-outline"
          title={t('bin.typeLabel')}
          onPress={() => promptForAlias(bin)}
        />
        {!isInPicker && (
          <ListRow
            hasChevron
            icon="scan-outline"
            title={t('bin.useExistingLabel')}
            subtitle={t('bin.useExistingLabelHint')}
            onPress={() => onClose('ReadLabel')}
          />
        )}
        {!isInPicker && (
          <ListRow
            hasChevron
            icon="print-outline"
            title={t('bin.printLabel')}
            onPress={() => onClose('Labels')}
          />
        )}
      </Card>
    </Sheet>
  );
}
