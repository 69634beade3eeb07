import { string } from 'yup';

import DriveErrorBanner from './DriveErrorBanner';
import { useDriveAction } from './useDriveAction';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import Card from '../Card';
import CheckMark from '../CheckMark';
import ListRow from '../ListRow';
import Sheet from '../sheets/Sheet';
import { useSheetForm } from '../sheets/useSheetForm';
import { ICONS_BY_ROLE, MEMBER_ROLES } from '../sync/roles';
import TextField from '../TextField';

const SCHEMAS = {
  emailAddress: string().trim().required('emailAddress').email('emailAddress'),
  role: string().oneOf(MEMBER_ROLES),
};

/** Gives a Google account access and then sends it the join link. Resolves to true afterwards. */
export default function DriveInviteSheet({ onClose }) {
  const { t } = useTranslation();
  const { cloudStore, shareSheet } = useServices();
  const { errorMessage, isRunning, runAction } = useDriveAction();

  async function sendInvitation({ emailAddress, role }) {
    const title = t('sharing.shareTitle');
    const { inviteUrl } = await cloudStore.share({ role, title, emailAddress });
    await shareSheet.shareText({ message: t('drive.invite.message', { emailAddress, inviteUrl }) });
    onClose(true);
  }

  const form = useSheetForm({
    schemas: SCHEMAS,
    initialValues: { emailAddress: '', role: 'editor' },
    onSubmit: (values) => runAction(() => sendInvitation(values)),
    onClose,
  });

  return (
    <Sheet
      title={t('sharing.invite')}
      onDismiss={form.dismissForm}
      footer={
        <>
          <DriveErrorBanner message={errorMessage} />
          <Button
            icon="share-social-outline"
            label={t('drive.invite.send')}
            isLoading={isRunning}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <TextField
        autoFocus
        label={t('drive.invite.address')}
        hint={t('drive.invite.addressHint')}
        placeholder={t('drive.invite.addressPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getFieldProps('emailAddress')}
      />
      <Card>
        {MEMBER_ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === form.values.role}
            icon={ICONS_BY_ROLE[role]}
            title={t(`sharing.roles.${role}.title`)}
            subtitle={t(`sharing.roles.${role}.description`)}
            trailing={<CheckMark isRound isChecked={role === form.values.role} />}
            onPress={() => form.setValue('role', role)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
