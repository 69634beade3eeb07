import { OWN_ZONE_ID, ZONE_RECORD_ID } from '../../utils/records/recordTypes';

const WAS_UNLOCKED_KEY = 'wasDeviceUnlocked';

/**
 * Writes this device's entitlement to the own zone's record, where editors read it.
 *
 * An unlocked device always writes true. A locked one writes false once, and only if it was
 * unlocked before, so two devices on different store accounts do not overwrite each other forever.
 */
export function recordOwnerUnlock(transaction, { isUnlocked }) {
  const wasUnlocked = transaction.reader.getMetadata(WAS_UNLOCKED_KEY) === true;
  if (!isUnlocked && !wasUnlocked) return;
  if (isUnlocked !== wasUnlocked) transaction.setMetadata(WAS_UNLOCKED_KEY, isUnlocked);

  const fields = { isUnlocked };
  const record = transaction.reader.getRecord(OWN_ZONE_ID, ZONE_RECORD_ID);
  if (record) {
    transaction.updateRecord(record, fields);
  } else if (isUnlocked) {
    transaction.createRecord({ zoneId: OWN_ZONE_ID, id: ZONE_RECORD_ID, type: 'zone', fields });
  }
}
