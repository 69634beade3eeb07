import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { buildImportList } from './buildImportList';
import CountTiles from './CountTiles';
import ImportListRow from './ImportListRow';
import styles from './ImportSheet.styles';
import { useTranslation } from '../../context/TranslationContext';
import { yieldToEventLoop } from '../../utils/async/yieldToEventLoop';
import AppText from '../AppText';
import Button from '../Button';
import RecyclingList from '../RecyclingList';
import Sheet from '../sheets/Sheet';

/** Previews an ImportPlan and its file's `warnings`. `onImport()` resolves to whether it saved. */
export default function ImportSheet({ plan, warnings, onImport, onClose }) {
  const { t } = useTranslation();
  const [isImporting, setIsImporting] = useState(false);
  const rows = useMemo(() => buildImportList({ plan, warnings }, t), [plan, warnings, t]);
  const counts = {
    shelf: plan.newShelves.length,
    bin: plan.newBins.length,
    item: plan.newItemCount,
  };
  const hasAdditions = Object.values(counts).some((count) => count > 0);

  async function handleImport() {
    setIsImporting(true);
    // A large import blocks the thread, so the spinner must render first.
    await yieldToEventLoop();
    if (await onImport()) onClose();
    else setIsImporting(false);
  }

  const summary = (
    <View style={styles.summary}>
      {hasAdditions && <CountTiles counts={counts} />}
      {plan.savedItemCount > 0 && (
        <AppText variant={hasAdditions ? 'secondary' : 'body'} color="secondaryText">
          {t('csvImport.savedItems', { count: plan.savedItemCount })}
        </AppText>
      )}
      {!hasAdditions && plan.savedItemCount === 0 && (
        <AppText color="secondaryText">{t('csvImport.noRows')}</AppText>
      )}
    </View>
  );

  return (
    <Sheet
      title={t(hasAdditions ? 'csvImport.title' : 'csvImport.nothingNew')}
      subtitle={hasAdditions && t('csvImport.subtitle')}
      isFullHeight={rows.length > 0}
      onDismiss={onClose}
      footer={
        hasAdditions ? (
          <Button label={t('csvImport.confirm')} isLoading={isImporting} onPress={handleImport} />
        ) : (
          <Button label={t('common.ok')} onPress={() => onClose()} />
        )
      }
    >
      {rows.length === 0 ? (
        summary
      ) : (
        <RecyclingList
          data={rows}
          getItemType={(row) => row.type}
          renderItem={({ item }) => <ImportListRow row={item} />}
          ListHeaderComponent={summary}
          contentContainerStyle={styles.list}
        />
      )}
    </Sheet>
  );
}
