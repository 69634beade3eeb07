import { View } from 'react-native';

import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { LABELS_PER_PAGE, PAPERS } from '../../utils/labels/papers';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import SegmentedControl from '../SegmentedControl';
import Stepper from '../Stepper';
import SwitchRow from '../SwitchRow';
import BinSelectionSheet from './BinSelectionSheet';
import styles from './LabelOptions.styles';

/** The controls for the choices of useLabelSheet. */
export default function LabelOptions({
  sheet,
  bins,
  selectedBins,
  setBinIds,
  setPaperSize,
  setStartIndex,
  setHasCutLines,
}) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const paperOptions = Object.keys(PAPERS).map((value) => ({
    value,
    label: t(`labelSheet.paperSizes.${value}`),
  }));
  const hintKey = sheet.hasCutLines ? 'labelSheet.uncutHint' : 'labelSheet.precutHint';

  async function chooseBins() {
    const initialBinIds = selectedBins.map((bin) => bin.id);
    const binIds = await openSheet(BinSelectionSheet, { bins, initialBinIds });
    if (binIds) setBinIds(binIds);
  }

  return (
    <>
      <Card>
        <ListRow
          title={t('labelSheet.bins')}
          value={t('labelSheet.selectedCount', { count: selectedBins.length })}
          hasChevron
          onPress={chooseBins}
        />
        <ListRow
          title={t('labelSheet.paper')}
          trailing={
            <View style={styles.control}>
              <SegmentedControl
                label={t('labelSheet.paper')}
                options={paperOptions}
                value={sheet.paperSize}
                onChange={setPaperSize}
              />
            </View>
          }
        />
        <ListRow
          title={t('labelSheet.startAt')}
          trailing={
            <View style={styles.control}>
              <Stepper
                label={t('labelSheet.startPosition')}
                value={sheet.startIndex + 1}
                min={1}
                max={LABELS_PER_PAGE}
                onChange={(position) => setStartIndex(position - 1)}
              />
            </View>
          }
        />
        <SwitchRow
          title={t('labelSheet.cutLines')}
          isOn={sheet.hasCutLines}
          onChange={setHasCutLines}
        />
      </Card>
      <AppText variant="secondary" color="secondaryText" style={styles.hint}>
        {t(hintKey, { productName: PAPERS[sheet.paperSize].productName })}
      </AppText>
    </>
  );
}
