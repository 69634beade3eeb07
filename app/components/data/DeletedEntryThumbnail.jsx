import { useMemo } from 'react';
import { View } from 'react-native';

import styles, { THUMBNAIL_SIZE } from './DeletedEntryThumbnail.styles';
import { buildBin } from '../../store/buildBin';
import BinThumbnail from '../bins/BinThumbnail';
import Icon from '../Icon';

const ICON_BY_TYPE = {
  location: 'home-outline',
  shelf: 'file-tray-stacked-outline',
  item: 'pricetag-outline',
  photo: 'image-outline',
};

/** Returns the Bin whose cover stands for the entry, or null. A photo is its own cover. */
function buildCoverBin({ record, ancestors: [parent], contents }) {
  if (record.type === 'bin') return buildBin(record, contents);
  if (record.type !== 'photo' || !parent) return null;
  const photo = { id: record.id, zoneId: record.zoneId, ...record.fields };
  return { id: record.id, code: parent.fields.code, photos: [photo] };
}

export default function DeletedEntryThumbnail({ entry }) {
  const bin = useMemo(() => buildCoverBin(entry), [entry]);
  if (bin) return <BinThumbnail bin={bin} size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.tile}>
      <Icon name={ICON_BY_TYPE[entry.record.type]} size={24} color="secondaryText" />
    </View>
  );
}
