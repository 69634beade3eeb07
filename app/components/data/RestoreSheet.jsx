import { useState } from 'react';

import CountTiles from './CountTiles';
import { describeCounts } from './describeCounts';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Sheet from '../sheets/Sheet';
import SwitchRow from '../SwitchRow';

const NOTICE_COUNT_NAMES = [
  'deletedBinCount',
  'duplicateCodeCount',
  'sharedBinCount',
  'omittedPhotoCount',
];

/** Shows a RestorePreview, and resolves to `{ shouldRevive }` when the user confirms. */
export default function RestoreSheet({ preview, onClose }) {
  const { t, formatDateTime } = useTranslation();
  const [shouldRevive, setShouldRevive] = useState(preview.canRevive);

  return (
    <Sheet
      title={t('restore.title')}
      subtitle={t('restore.createdAt', { date: formatDateTime(preview.createdAt) })}
      onDismiss={onClose}
      footer={
        <Button
          label={t('restore.confirm')}
          isDisabled={!preview.hasChanges && !shouldRevive}
          onPress={() => onClose({ shouldRevive })}
        />
      }
    >
      <CountTiles
        counts={{ bin: preview.binCount, item: preview.itemCount, photo: preview.photoCount }}
      />
      {preview.canRevive && (
        <Card>
          <SwitchRow
            title={t('restore.revive')}
            subtitle={t('restore.deletedSince', {
              counts: describeCounts(preview.revivableCounts, t).join(', '),
            })}
            isOn={shouldRevive}
            onChange={setShouldRevive}
          />
        </Card>
      )}
      {NOTICE_COUNT_NAMES.filter((name) => preview[name] > 0).map((name) => (
        <Banner key={name} message={t(`restore.notices.${name}`, { count: preview[name] })} />
      ))}
      <AppText variant="secondary" color="secondaryText">
        {t('restore.explanation')}
      </AppText>
    </Sheet>
  );
}
