import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { useCommand } from '../../hooks/useCommand';
import { assignNewBinCode } from '../../store/commands/binCommands';
import Banner from '../Banner';
import Button from '../Button';
import MessageSheet from '../sheets/MessageSheet';

export default function DuplicateCodeBanner({ bin }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();

  async function assignCode() {
    const { isSaved, result } = await runCommand(assignNewBinCode, { binId: bin.id });
    if (!isSaved) return;
    await openSheet(MessageSheet, {
      title: t('duplicateCode.assignedTitle', result),
      message: t('duplicateCode.assignedMessage', result),
    });
  }

  return (
    <Banner
      icon="copy-outline"
      title={t('duplicateCode.title', { code: bin.code })}
      message={t('duplicateCode.message')}
    >
      <Button isCompact variant="outline" label={t('duplicateCode.assign')} onPress={assignCode} />
    </Banner>
  );
}
