import { View } from 'react-native';

import styles from './DeletedEntryRow.styles';
import DeletedEntryThumbnail from './DeletedEntryThumbnail';
import { describeDeletedEntry } from './describeDeletedEntry';
import { useTranslation } from '../../context/TranslationContext';
import { usePhotoSize } from '../../hooks/usePhotoSize';
import AppText from '../AppText';
import BinChip from '../bins/BinChip';
import IconButton from '../IconButton';
import Touchable from '../Touchable';

/** A DeletedEntry. The row opens its actions, and the button at the right restores it at once. */
export default function DeletedEntryRow({ entry, onPress, onRestore }) {
  const { t, formatDateTime } = useTranslation();
  const { name, path, contents } = describeDeletedEntry(entry, t);
  const size = usePhotoSize(entry.fileRefs);
  const { record, deletedAt } = entry;
  const details = [path, record.type !== 'bin' && contents[0], size].filter(Boolean).join(' · ');
  const deletion = t('recentlyDeleted.deletedAt', { date: formatDateTime(deletedAt) });

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, details, deletion].filter(Boolean).join(', ')}
        style={styles.main}
        onPress={onPress}
      >
        <DeletedEntryThumbnail entry={entry} />
        <View style={styles.texts}>
          {record.type === 'bin' ? (
            <BinChip bin={record.fields} hasCode />
          ) : (
            <AppText variant="row" numberOfLines={2}>
              {name}
            </AppText>
          )}
          {Boolean(details) && (
            <AppText variant="secondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
          <AppText variant="secondary" color="secondaryText">
            {deletion}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="arrow-undo-outline"
        variant="tinted"
        label={t('recentlyDeleted.restoreNamed', { name })}
        onPress={onRestore}
      />
    </View>
  );
}
