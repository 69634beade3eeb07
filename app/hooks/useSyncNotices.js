import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';

import { useCommand } from './useCommand';
import { useSyncBlockedToast } from './useSyncBlockedToast';
import ConfirmSheet from '../components/sheets/ConfirmSheet';
import MessageSheet from '../components/sheets/MessageSheet';
import UnsavedChangesSheet from '../components/sync/UnsavedChangesSheet';
import { useInventoryStore } from '../context/InventoryContext';
import { useOpenSheet } from '../context/SheetContext';
import { useTranslation } from '../context/TranslationContext';
import { restoreRecords } from '../store/commands/deleteCommands';
import { isRemoved, listLineage } from '../store/recordTree';
import { selectCanEdit } from '../store/selectors';
import { dismissNotice } from '../sync/commands/noticeCommands';
import { describeChange } from '../sync/describeChange';
import { listNotices } from '../sync/syncMetadata';
import { isDeleted } from '../utils/records/recordTypes';

/** Returns the owners' names by zone id. They outlast their zones, in memory only. */
function useOwnerNames(store) {
  const [namesByZoneId] = useState(() => new Map());
  useEffect(() => {
    const rememberNames = () =>
      store.reader.listZones().forEach(({ id, ownerName }) => namesByZoneId.set(id, ownerName));
    rememberNames();
    return store.subscribe(rememberNames);
  }, [store, namesByZoneId]);
  return namesByZoneId;
}

/** Returns `showNotice(notice)`, which resolves to whether the notice can be dismissed. */
function useNoticeSheets() {
  const store = useInventoryStore();
  const openSheet = useOpenSheet();
  const runCommand = useCommand();
  const ownerNames = useOwnerNames(store);
  const { t } = useTranslation();

  async function offerRestore({ kind, zoneId, recordIds }) {
    const { reader } = store;
    const hiddenRecords = recordIds
      .map((id) => reader.getRecord(zoneId, id))
      .filter((record) => record && isRemoved(reader, record));
    if (hiddenRecords.length === 0 || !selectCanEdit(store.getSnapshot(), zoneId)) return true;

    const names = uniq(
      hiddenRecords.map((record) => listLineage(reader, record).findLast(isDeleted)),
    )
      .map((record) => describeChange(reader, record))
      .map(({ name, type }) => name ?? t(`syncNotices.types.${type}`));
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: t(`syncNotices.${kind}.title`, { count: names.length, name: names[0] }),
      message: t(`syncNotices.${kind}.message`, { names: names.join(', ') }),
      confirmLabel: t('syncNotices.restore'),
      cancelLabel: t('syncNotices.keepDeleted'),
    });
    if (!isConfirmed) return true;
    const ids = hiddenRecords.map(({ id }) => id);
    const input = { ids, zoneId, fallbackName: t('common.restoredName') };
    return (await runCommand(restoreRecords, input)).isSaved;
  }

  return async function showNotice(notice) {
    const { kind, zoneId, changes, recordIds } = notice;
    if (recordIds) return offerRestore(notice);

    const owner = ownerNames.get(zoneId) ?? t('household.unnamedOwner');
    const params = { owner, count: changes.length };
    const texts = {
      title: upperFirst(t(`syncNotices.${kind}.title`, params)),
      message: t(`syncNotices.${kind}.message`, params),
    };
    if (kind === 'accessEnding') {
      const confirmLabel = t('syncNotices.accessEnding.confirm');
      return openSheet(UnsavedChangesSheet, {
        ...texts,
        changes,
        confirmLabel,
        isDestructive: true,
      });
    }
    const SheetComponent = kind === 'accessEnded' ? MessageSheet : UnsavedChangesSheet;
    await openSheet(SheetComponent, { ...texts, changes, confirmLabel: t('common.ok') });
    return true;
  };
}

/** Shows the stored SyncNotices one at a time. One that is not dismissed returns at next launch. */
export function useSyncNotices() {
  useSyncBlockedToast();
  const store = useInventoryStore();
  const runCommand = useCommand();
  const showNotice = useNoticeSheets();
  const notices = useSyncExternalStore(store.subscribe, () => listNotices(store.reader));
  const [shownIds, setShownIds] = useState([]);
  const isShowing = useRef(false);

  const showNextNotice = useEffectEvent(async () => {
    const notice = notices.find(({ id }) => !shownIds.includes(id));
    if (!notice || isShowing.current) return;
    isShowing.current = true;
    if (await showNotice(notice)) await runCommand(dismissNotice, { noticeId: notice.id });
    isShowing.current = false;
    setShownIds((ids) => [...ids, notice.id]);
  });

  useEffect(() => {
    showNextNotice();
  }, [notices, shownIds]);
}
