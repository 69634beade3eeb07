import { listNotices, NOTICES_KEY } from '../syncMetadata';

/** Call it at most once in a transaction, which does not read its own writes. */
export function updateNotices(transaction, { added = [], isRemoved = () => false }) {
  const notices = listNotices(transaction.reader);
  const keptNotices = notices.filter((notice) => !isRemoved(notice));
  if (added.length === 0 && keptNotices.length === notices.length) return;
  const addedNotices = added.map((notice) => ({ id: transaction.createId(), ...notice }));
  transaction.setMetadata(NOTICES_KEY, [...keptNotices, ...addedNotices]);
}

/** Dismissing an 'accessEnding' notice removes its zone, with the edits that it listed. */
export function dismissNotice(transaction, { noticeId }) {
  const notice = listNotices(transaction.reader).find(({ id }) => id === noticeId);
  if (notice?.kind === 'accessEnding') transaction.removeZone(notice.zoneId);
  updateNotices(transaction, { isRemoved: ({ id }) => id === noticeId });
}
