import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

export const ZONE_NAME = 'Inventory';

/** A shared zone's local id is its owner's user record name, since each owner has one zone. */
export function toCloudKitZone(zoneId) {
  return { zoneName: ZONE_NAME, ownerRecordName: zoneId === OWN_ZONE_ID ? null : zoneId };
}

export const OWN_ZONE = toCloudKitZone(OWN_ZONE_ID);
