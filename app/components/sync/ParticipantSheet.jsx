import { ICONS_BY_ROLE, MEMBER_ROLES } from './roles';
import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import Card from '../Card';
import CheckMark from '../CheckMark';
import ListRow from '../ListRow';
import Sheet from '../sheets/Sheet';

/** Resolves to `{ role }` or `{ isRemoval: true }`. */
export default function ParticipantSheet({ name, role: currentRole, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={name}
      onDismiss={onClose}
      footer={
        <Button
          variant="danger"
          label={t('sharing.remove.action')}
          onPress={() => onClose({ isRemoval: true })}
        />
      }
    >
      <Card>
        {MEMBER_ROLES.map((role) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === currentRole}
            icon={ICONS_BY_ROLE[role]}
            title={t(`sharing.roles.${role}.title`)}
            subtitle={t(`sharing.roles.${role}.description`)}
            trailing={<CheckMark isRound isChecked={role === currentRole} />}
            onPress={() => onClose({ role })}
          />
        ))}
      </Card>
    </Sheet>
  );
}
