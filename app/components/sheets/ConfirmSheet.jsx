import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from './Sheet';

/** Resolves to true when the user confirms. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
