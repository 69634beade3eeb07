import omit from 'lodash/omit';
import union from 'lodash/union';
import without from 'lodash/without';

import { FILE_NOT_FOUND, FORBIDDEN, ignoreErrorCodes } from './driveErrors';
import { isInventoryFile, listFileIds, listPackIds } from './fileSet';
import { toSharedZone } from './zoneDirectory';
import { createError } from '../../utils/errors/createError';

/** A member's side of sharing. */
export function createDriveMembership({ account, accountState, api, authorizer }) {
  /** `fileIds` starts with the inventory file, whose own list of packs is more recent. */
  async function listUngrantedFileIds(fileIds) {
    const inventoryFile = await api.findFile(fileIds[0]);
    if (!inventoryFile) return fileIds;
    if (!isInventoryFile(inventoryFile)) {
      throw createError('INVITE_INVALID', `File ${inventoryFile.id} is not an inventory file`);
    }
    if (inventoryFile.isOwned) throw createError('INVITE_OWN_ZONE', 'The user owns the zone');
    if (inventoryFile.isTrashed) throw createError('INVITE_TRASHED', 'The owner trashed the zone');

    const packIds = listPackIds(inventoryFile);
    const packs = await Promise.all(packIds.map(api.findFile));
    return packIds.filter((_packId, packIndex) => !packs[packIndex]);
  }

  /** The Picker shows only the files that the app cannot open yet. */
  async function joinFiles(fileIds) {
    const ungrantedIds = await listUngrantedFileIds(fileIds);
    if (ungrantedIds.length > 0) {
      await authorizer.pickFiles({ accountName: account.emailAddress, fileIds: ungrantedIds });
      const skippedIds = await listUngrantedFileIds(fileIds);
      if (skippedIds.length > 0) {
        throw createError('FILES_NOT_PICKED', `The app has no access to files ${skippedIds}`);
      }
    }

    const zone = toSharedZone(await api.getFile(fileIds[0]));
    const { sharedZones, leftZoneIds } = accountState.get();
    await accountState.update({
      sharedZones: { ...sharedZones, [zone.id]: zone },
      leftZoneIds: without(leftZoneIds, zone.id),
    });
  }

  /** `leftZoneIds` hides the zone even if Drive does not let a member remove their permission. */
  async function leaveZone({ zoneId }) {
    const inventoryFile = await api.findFile(zoneId);
    for (const fileId of inventoryFile ? listFileIds(inventoryFile).reverse() : []) {
      const removal = api.removePermission(fileId, account.id);
      await ignoreErrorCodes([FILE_NOT_FOUND, FORBIDDEN, 'READ_ONLY'], removal);
    }
    const { sharedZones, leftZoneIds } = accountState.get();
    await accountState.update({
      sharedZones: omit(sharedZones, [zoneId]),
      leftZoneIds: union(leftZoneIds, [zoneId]),
    });
  }

  async function confirmZoneAccess({ zoneId }) {
    const zone = accountState.get().sharedZones[zoneId];
    if (!zone) throw createError('ACCESS_REVOKED', `This account has not joined zone ${zoneId}`);
    await joinFiles(zone.fileIds);
  }

  return { confirmZoneAccess, joinFiles, leaveZone };
}
