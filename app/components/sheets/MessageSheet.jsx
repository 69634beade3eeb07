import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from './Sheet';

/** Tells the user something that they must not miss. */
export default function MessageSheet({ title, message, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      footer={<Button label={t('common.ok')} onPress={() => onClose()} />}
    >
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
