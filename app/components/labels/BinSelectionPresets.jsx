import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import styles from './BinSelectionPresets.styles';

const FILTERS_BY_PRESET = {
  all: () => true,
  none: () => false,
  withoutAlias: (bin) => !bin.labelAlias,
};

/** Buttons that replace the selection. One that equals the current selection is highlighted. */
export default function BinSelectionPresets({ bins, selectedIds, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={styles.presets}>
      {Object.entries(FILTERS_BY_PRESET).map(([preset, isIncluded]) => {
        const isCurrent = bins.every((bin) => isIncluded(bin) === selectedIds.has(bin.id));
        return (
          <Button
            key={preset}
            isCompact
            label={t(`labelSheet.selection.${preset}`)}
            variant={isCurrent ? 'outline' : 'secondary'}
            style={styles.preset}
            onPress={() => onChange(new Set(bins.filter(isIncluded).map((bin) => bin.id)))}
          />
        );
      })}
    </View>
  );
}
