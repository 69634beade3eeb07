import { View } from 'react-native';

import styles from './LocationList.styles';
import ZoneBadge from './ZoneBadge';
import { useSnapshot } from '../../context/InventoryContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useShelfActions } from '../../hooks/useShelfActions';
import { useShelfCreation } from '../../hooks/useShelfCreation';
import { selectCanEdit } from '../../store/selectors';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';
import BinThumbnail from '../bins/BinThumbnail';
import Card from '../Card';
import CardSegment from '../CardSegment';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import RecyclingList from '../RecyclingList';
import SectionHeader from '../SectionHeader';
import MenuSheet from '../sheets/MenuSheet';

/** A narrower list shows two thumbnails, which leaves the shelf's name room. */
const MIN_WIDTH_FOR_THREE_THUMBNAILS = 370;
const THUMBNAIL_SIZE = 38;

function ShelfRow({ shelf, thumbnailCount, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        hasChevron
        title={shelf.name}
        subtitle={t('common.binCount', { count: shelf.bins.length })}
        trailing={
          <View style={styles.thumbnails}>
            {shelf.bins.slice(0, thumbnailCount).map((bin) => (
              <BinThumbnail key={bin.id} bin={bin} size={THUMBNAIL_SIZE} />
            ))}
          </View>
        }
        onPress={onPress}
      />
    </View>
  );
}

function LocationHeader({ location }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const addShelf = useShelfCreation();
  const { promptLocationRename, deleteLocation } = useShelfActions();
  const { name, zoneId } = location;
  const canEdit = selectCanEdit(useSnapshot(), zoneId);
  const addShelfAction = {
    icon: 'add',
    title: t('shelves.addShelf'),
    onPress: () => addShelf({ zoneId, locationName: name }),
  };

  function openMenu() {
    return openSheet(MenuSheet, {
      title: name,
      actions: [
        addShelfAction,
        {
          icon: 'create-outline',
          title: t('common.rename'),
          onPress: () => promptLocationRename(location),
        },
        zoneId === OWN_ZONE_ID && {
          icon: 'trash-outline',
          title: t('shelves.deleteLocation'),
          isDanger: true,
          onPress: () => deleteLocation(location),
        },
      ],
    });
  }

  return (
    <>
      <SectionHeader title={name}>
        <ZoneBadge zoneId={zoneId} />
        {canEdit && (
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={t('shelves.locationMenu', { name })}
            onPress={openMenu}
          />
        )}
      </SectionHeader>
      {location.shelves.length === 0 && (
        <Card>
          {canEdit ? (
            <ListRow {...addShelfAction} />
          ) : (
            <ListRow title={t('common.shelfCount', { count: 0 })} />
          )}
        </Card>
      )}
    </>
  );
}

export default function LocationList({ selectedShelfId, onOpenShelf }) {
  const [size, handleLayout] = useMeasuredSize();
  const rows = useSnapshot().locations.flatMap((location) => [
    { id: location.id, location },
    ...location.shelves.map((shelf, index) => ({
      id: shelf.id,
      shelf,
      isFirst: index === 0,
      isLast: index === location.shelves.length - 1,
    })),
  ]);

  function renderRow({ item: { location, shelf, isFirst, isLast } }) {
    if (location) return <LocationHeader location={location} />;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ShelfRow
          shelf={shelf}
          thumbnailCount={size?.width < MIN_WIDTH_FOR_THREE_THUMBNAILS ? 2 : 3}
          isSelected={shelf.id === selectedShelfId}
          onPress={() => onOpenShelf(shelf.id)}
        />
      </CardSegment>
    );
  }

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <RecyclingList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.location ? 'location' : 'shelf')}
        contentContainerStyle={styles.list}
        renderItem={renderRow}
      />
    </View>
  );
}
