import { useTranslation } from '../../context/TranslationContext';
import Button from '../Button';
import IconButton from '../IconButton';
import NavigationHeader from '../NavigationHeader';

/** Replaces a screen's header while `selection` (see useSelection) is active. */
export default function SelectionHeader({ selection }) {
  const { t } = useTranslation();
  return (
    <NavigationHeader
      title={t('selection.count', { count: selection.selectedEntries.length })}
      left={<IconButton icon="close" label={t('selection.end')} onPress={selection.endSelection} />}
      right={
        <Button
          isCompact
          variant="plain"
          label={t(selection.isAllSelected ? 'selection.none' : 'selection.all')}
          onPress={selection.toggleAll}
        />
      }
    />
  );
}
