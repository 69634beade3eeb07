import { string } from 'yup';

import DriveErrorBanner from './DriveErrorBanner';
import { useDriveAction } from './useDriveAction';
import { useDriveEmailAddress } from './useDriveEmailAddress';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useTranslation } from '../../context/TranslationContext';
import { PACK_COUNT } from '../../sync/drive/fileSet';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Sheet from '../sheets/Sheet';
import { useSheetForm } from '../sheets/useSheetForm';
import TextField from '../TextField';

const SCHEMAS = { invitation: string().trim().required('invitation') };

/** Joins the household of `inviteUrl`, or of a pasted invitation. Resolves to true afterwards. */
export default function DriveJoinSheet({ inviteUrl, onClose }) {
  const { t } = useTranslation();
  const { connection } = useServices().cloudStore;
  const { showToast } = useToast();
  const { errorMessage, isRunning, runAction } = useDriveAction();
  const emailAddress = useDriveEmailAddress();

  async function joinHousehold({ invitation }) {
    await connection.joinZone(invitation);
    showToast({ message: t('drive.join.done') });
    onClose(true);
  }

  const form = useSheetForm({
    schemas: SCHEMAS,
    initialValues: { invitation: inviteUrl ?? '' },
    onSubmit: (values) => runAction(() => joinHousehold(values)),
    onClose,
  });

  return (
    <Sheet
      title={t('drive.join.title')}
      subtitle={t('drive.join.subtitle')}
      onDismiss={form.dismissForm}
      footer={
        <>
          <DriveErrorBanner message={errorMessage} />
          <Button label={t('drive.join.confirm')} isLoading={isRunning} onPress={form.submitForm} />
        </>
      }
    >
      {!inviteUrl && (
        <TextField
          label={t('drive.join.invitation')}
          placeholder={t('drive.join.invitationPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          {...form.getFieldProps('invitation')}
        />
      )}
      <Card>
        <ListRow
          icon="person-circle-outline"
          title={t('drive.join.account.title')}
          subtitle={
            emailAddress
              ? t('drive.join.account.connected', { emailAddress })
              : t('drive.join.account.disconnected')
          }
        />
        <ListRow
          icon="documents-outline"
          title={t('drive.join.files.title', { fileCount: PACK_COUNT + 1 })}
          subtitle={t('drive.join.files.hint')}
        />
      </Card>
    </Sheet>
  );
}
