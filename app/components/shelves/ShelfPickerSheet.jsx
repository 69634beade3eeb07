import { View } from 'react-native';

import { useSnapshot } from '../../context/InventoryContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { selectCanEdit } from '../../store/selectors';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';
import ShelfFormSheet from './ShelfFormSheet';
import Sheet from '../sheets/Sheet';

/** Resolves to the id of an editable shelf, of `zoneId` when given, which may be a new one. */
export default function ShelfPickerSheet({ title, zoneId, currentShelfId, onClose }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const openSheet = useOpenSheet();
  const locations = snapshot.locations.filter(
    (location) =>
      location.shelves.length > 0 &&
      selectCanEdit(snapshot, location.zoneId) &&
      (!zoneId || location.zoneId === zoneId),
  );

  async function pickNewShelf() {
    const created = await openSheet(ShelfFormSheet, { zoneId });
    if (created) onClose(created.shelfId);
  }

  return (
    <Sheet
      title={title}
      onDismiss={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('shelfForm.title')}
          onPress={pickNewShelf}
        />
      }
    >
      <View>
        {locations.map((location) => (
          <View key={location.id}>
            <SectionHeader title={location.name} />
            <Card>
              {location.shelves.map((shelf) => (
                <ListRow
                  key={shelf.id}
                  title={shelf.name}
                  value={
                    shelf.id === currentShelfId
                      ? t('picker.current')
                      : t('common.binCount', { count: shelf.bins.length })
                  }
                  isDisabled={shelf.id === currentShelfId}
                  onPress={() => onClose(shelf.id)}
                />
              ))}
            </Card>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
