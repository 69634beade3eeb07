import { useMemo } from 'react';
import { View } from 'react-native';

import styles from './BackupCard.styles';
import CountTiles from './CountTiles';
import { useSnapshot } from '../../context/InventoryContext';
import { useTranslation } from '../../context/TranslationContext';
import { usePhotoSize } from '../../hooks/usePhotoSize';
import { countItems } from '../../store/selectors';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';

/** What is on this device, and the button that backs it up. */
export default function BackupCard({ onBackUp }) {
  const { t } = useTranslation();
  const { bins, locations } = useSnapshot();
  const fileRefs = useMemo(
    () => bins.flatMap((bin) => bin.photos.map((photo) => photo.fileRef)),
    [bins],
  );
  const size = usePhotoSize(fileRefs);

  function getSubtitle() {
    const zoneIds = new Set(locations.map((location) => location.zoneId));
    if (zoneIds.size > 1) return t('backup.cardSubtitleWithZones');
    return size ? t('backup.cardSubtitleWithSize', { size }) : t('backup.cardSubtitle');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={styles.heading}>
          <IconTile icon="archive-outline" />
          <View style={styles.titles}>
            <AppText role="heading" variant="heading">
              {t('backup.cardTitle')}
            </AppText>
            <AppText variant="secondary" color="secondaryText">
              {getSubtitle()}
            </AppText>
          </View>
        </View>
        <CountTiles counts={{ bin: bins.length, item: countItems(bins), photo: fileRefs.length }} />
        <Button icon="share-outline" label={t('backup.start')} onPress={onBackUp} />
      </View>
    </Card>
  );
}
