import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

export default function LabelActions({ pendingAction, printLabels, exportLabels, isDisabled }) {
  const { t } = useTranslation();
  const getButtonProps = (action) => ({
    label: t(`labelSheet.${action}`),
    isLoading: pendingAction === action,
    isDisabled: isDisabled || pendingAction !== null,
  });

  return (
    <ButtonRow>
      <Button
        {...getButtonProps('export')}
        icon="share-outline"
        variant="secondary"
        onPress={exportLabels}
      />
      <Button {...getButtonProps('print')} icon="print" onPress={printLabels} />
    </ButtonRow>
  );
}
