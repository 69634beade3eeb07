import { planRestore } from '../planRestore';

/** Merges a backup's records into the own zone (see planRestore). The free limit does not apply. */
export function mergeBackupRecords(transaction, input) {
  planRestore(transaction, input).changedRecords.forEach(transaction.putRecord);
}
