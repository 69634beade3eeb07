import { useSnapshot } from '../../context/InventoryContext';
import { useOpenSheet } from '../../context/SheetContext';
import { useTranslation } from '../../context/TranslationContext';
import { useBinActions } from '../../hooks/useBinActions';
import { useShelfActions } from '../../hooks/useShelfActions';
import { selectCanEdit } from '../../store/selectors';
import IconButton from '../IconButton';
import NavigationHeader from '../NavigationHeader';
import MenuSheet from '../sheets/MenuSheet';

export default function ShelfHeader({ shelf, onSelectBins, onBack }) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const openSheet = useOpenSheet();
  const { printBinLabels } = useBinActions();
  const { promptShelfRename, canMoveShelf, moveShelfToLocation, deleteShelf } = useShelfActions();
  const canEdit = selectCanEdit(snapshot, shelf.zoneId);
  const hasBins = shelf.bins.length > 0;
  const subtitleParts = [
    snapshot.locationsById.get(shelf.locationId)?.name,
    !canEdit && t('shelves.viewOnly'),
  ];

  async function deleteAndLeave() {
    if (await deleteShelf(shelf)) onBack?.();
  }

  function openMenu() {
    return openSheet(MenuSheet, {
      title: shelf.name,
      actions: [
        hasBins && {
          icon: 'checkmark-circle-outline',
          title: t('shelf.selectBins'),
          onPress: onSelectBins,
        },
        hasBins && {
          icon: 'print-outline',
          title: t('shelf.printLabels'),
          onPress: () => printBinLabels(shelf.bins),
        },
        {
          icon: 'create-outline',
          title: t('common.rename'),
          onPress: () => promptShelfRename(shelf),
        },
        canMoveShelf(shelf) && {
          icon: 'arrow-redo-outline',
          title: t('shelf.move'),
          onPress: () => moveShelfToLocation(shelf),
        },
        {
          icon: 'trash-outline',
          title: t('shelf.delete'),
          isDanger: true,
          onPress: deleteAndLeave,
        },
      ],
    });
  }

  return (
    <NavigationHeader
      title={shelf.name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      left={
        onBack ? <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} /> : null
      }
      right={
        canEdit && (
          <IconButton icon="ellipsis-horizontal" label={t('shelf.menu')} onPress={openMenu} />
        )
      }
    />
  );
}
