import { View } from 'react-native';

import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import styles from './LabelActions.styles';

export default function LabelActions({ pendingAction, printLabels, exportLabels, isDisabled }) {
  const { t } = useTranslation();
  const getButtonProps = (action) => ({
    label: t(`labelSheet.${action}`),
    isLoading: pendingAction === action,
    isDisabled: isDisabled || pendingAction !== null,
    style: styles.button,
  });

  return (
    <View style={styles.row}>
      <Button
        {...getButtonProps('export')}
        icon="share-outline"
        variant="secondary"
        onPress={exportLabels}
      />
      <Button {...getButtonProps('print')} icon="print" onPress={printLabels} />
    </View>
  );
}
