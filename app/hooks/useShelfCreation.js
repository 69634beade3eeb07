import { useNavigation } from '@react-navigation/native';

import ShelfFormSheet from '../components/shelves/ShelfFormSheet';
import { useOpenSheet } from '../context/SheetContext';

/** Returns `addShelf({ zoneId?, locationName? })`, which asks for a shelf and then opens it. */
export function useShelfCreation() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();

  return async function addShelf(options) {
    const created = await openSheet(ShelfFormSheet, options);
    if (created) navigation.navigate('Shelf', { shelfId: created.shelfId });
  };
}
