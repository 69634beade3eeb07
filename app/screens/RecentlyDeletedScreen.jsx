import { View } from 'react-native';

import styles from './RecentlyDeletedScreen.styles';
import Button from '../components/Button';
import CardSegment from '../components/CardSegment';
import DeletedEntryRow from '../components/data/DeletedEntryRow';
import DeletedSummary from '../components/data/DeletedSummary';
import { describeDeletedEntry } from '../components/data/describeDeletedEntry';
import ToteDrawing from '../components/drawings/ToteDrawing';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import NavigationHeader from '../components/NavigationHeader';
import RecyclingList from '../components/RecyclingList';
import Screen from '../components/Screen';
import MenuSheet from '../components/sheets/MenuSheet';
import { useSnapshot } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { useRecentlyDeleted } from '../hooks/useRecentlyDeleted';
import { canPurge } from '../store/commands/purgeCommands';
import { isDeleted } from '../utils/records/recordTypes';

export default function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const { status } = useSnapshot();
  const openSheet = useOpenSheet();
  const { entries, restoreEntries, purgeEntries } = useRecentlyDeleted();
  const purgeableEntries = entries.filter((entry) => canPurge(entry.record));
  const header = <NavigationHeader title={t('recentlyDeleted.title')} />;

  function openEntryMenu(entry) {
    const { name, path, contents } = describeDeletedEntry(entry, t);
    const actions = [
      {
        icon: 'arrow-undo-outline',
        title: t('recentlyDeleted.restore'),
        subtitle: entry.ancestors.some(isDeleted) && t('recentlyDeleted.restoresParent'),
        onPress: () => restoreEntries([entry]),
      },
      canPurge(entry.record) && {
        icon: 'trash-outline',
        title: t('recentlyDeleted.purge'),
        isDanger: true,
        onPress: () => purgeEntries([entry], t('recentlyDeleted.purgeOneTitle', { name })),
      },
    ];
    const subtitle = [path, contents.join(' · ')].filter(Boolean).join('\n');
    return openSheet(MenuSheet, { title: name, subtitle, actions });
  }

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        {status === 'loading' ? (
          <LoadingState />
        ) : (
          <EmptyState
            drawing={<ToteDrawing isAbsent />}
            title={t('recentlyDeleted.empty.title')}
            message={t('recentlyDeleted.empty.message')}
          />
        )}
      </Screen>
    );
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('recentlyDeleted.restoreAll')}
        style={styles.action}
        onPress={() => restoreEntries(entries)}
      />
      {purgeableEntries.length > 0 && (
        <Button
          variant="danger"
          label={t('recentlyDeleted.purgeAll')}
          style={styles.action}
          onPress={() => purgeEntries(purgeableEntries, t('recentlyDeleted.purgeAllTitle'))}
        />
      )}
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <RecyclingList
        data={entries}
        keyExtractor={({ record }) => `${record.zoneId} ${record.id}`}
        renderItem={({ item: entry, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <DeletedEntryRow
              entry={entry}
              onPress={() => openEntryMenu(entry)}
              onRestore={() => restoreEntries([entry])}
            />
          </CardSegment>
        )}
        ListHeaderComponent={<DeletedSummary entries={entries} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
