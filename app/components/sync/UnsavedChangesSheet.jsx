import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Sheet from '../sheets/Sheet';

const MAX_ROW_COUNT = 30;

const ICONS_BY_ACTION = {
  added: 'add-outline',
  changed: 'create-outline',
  deleted: 'trash-outline',
};

function formatChange({ type, action, name, quantity, binCode }, t) {
  const title = name ?? t(`syncNotices.types.${type}`, { defaultValue: type });
  return {
    title: quantity > 1 ? `${title} ×${quantity}` : title,
    subtitle: [t(`syncNotices.actions.${action}`), binCode].filter(Boolean).join(' · '),
  };
}

/**
 * Lists the ChangeDescriptions that the cloud did not get, and can send them as text, so that
 * someone who may still edit can make them. Resolves to true when the user confirms.
 */
export default function UnsavedChangesSheet({
  title,
  message,
  changes,
  confirmLabel,
  isDestructive = false,
  onClose,
}) {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { showError } = useToast();
  const hiddenCount = changes.length - MAX_ROW_COUNT;

  function shareChanges() {
    const lines = changes
      .map((change) => formatChange(change, t))
      .map((row) => `• ${row.title} (${row.subtitle})`);
    const text = [t('syncNotices.listTitle'), ...lines].join('\n');
    return shareSheet.shareText({ message: text }).catch(showError);
  }

  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('syncNotices.sendList')}
            onPress={shareChanges}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
      <Card>
        {changes.slice(0, MAX_ROW_COUNT).map((change, index) => (
          <ListRow key={index} icon={ICONS_BY_ACTION[change.action]} {...formatChange(change, t)} />
        ))}
        {hiddenCount > 0 && <ListRow title={t('syncNotices.moreCount', { count: hiddenCount })} />}
      </Card>
    </Sheet>
  );
}
