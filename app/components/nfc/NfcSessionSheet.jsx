import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import NfcStatus from './NfcStatus';
import Sheet from '../sheets/Sheet';

/**
 * Shows a `session` of useNfcSession: waiting for a tag, its failure and what to do next, or
 * `success`, a `{ title, message }` that is set once it has succeeded. `children` name the bin.
 */
export default function NfcSessionSheet({
  title,
  waitingMessage,
  session: { error, retry },
  success,
  onDismiss,
  children,
}) {
  const { nfc } = useServices();
  const { showError } = useToast();
  const { t, describeError } = useTranslation();

  function getStatusProps() {
    if (success) return { status: 'success', ...success };
    if (!error) return { status: 'waiting', title: t('nfc.prompt'), message: waitingMessage };
    const errorTitle = t(`nfc.errorTitles.${error.code}`);
    return { status: 'failure', title: errorTitle, message: describeError(error) };
  }

  function renderFooter() {
    if (success) return <Button label={t('common.done')} onPress={onDismiss} />;
    if (!error)
      return <Button label={t('common.cancel')} variant="secondary" onPress={onDismiss} />;
    if (error.code !== 'NFC_OFF') return <Button label={t('common.tryAgain')} onPress={retry} />;
    return (
      <ButtonRow>
        <Button label={t('common.tryAgain')} variant="secondary" onPress={retry} />
        <Button
          label={t('common.openSettings')}
          onPress={() => nfc.openSettings().catch(showError)}
        />
      </ButtonRow>
    );
  }

  const statusProps = getStatusProps();
  if (statusProps.status === 'waiting' && nfc.hasSystemSheet) return null;
  return (
    <Sheet title={title} footer={renderFooter()} onDismiss={onDismiss}>
      <NfcStatus {...statusProps}>{!error && children}</NfcStatus>
    </Sheet>
  );
}
