import { createDriveApi } from './driveApi';
import { createDriveHttp } from './driveHttp';
import { createDriveMembership } from './driveMembership';
import { createDriveSharing } from './driveSharing';
import { createInventoryFiles } from './inventoryFiles';
import { createOwnFileSet } from './ownFileSet';
import { createPhotoPacks } from './photoPacks';
import { createPhotoTransfer } from './photoTransfer';
import { createRowSync } from './rowSync';
import { createZoneDirectory } from './zoneDirectory';
import { createError } from '../../utils/errors/createError';

/**
 * Everything that acts as one Google account. After `close`, operations that are still running
 * fail at their next request. `onSignedOut` runs when Google wants the user's consent again.
 */
export function createDriveSession({ account, accountState, onSignedOut, services }) {
  const { authorizer, baseUrl, createId, logger, photoStore } = services;
  const sendHttpRequest = createDriveHttp(services, () =>
    authorizer.getToken(account.emailAddress),
  );
  let isClosed = false;

  async function sendRequest(request) {
    if (isClosed) throw createError('SIGNED_OUT', 'Drive was disconnected');
    try {
      return await sendHttpRequest(request);
    } catch (error) {
      if (error.code === 'SIGNED_OUT' && !isClosed) await onSignedOut();
      throw error;
    }
  }

  const api = createDriveApi({ baseUrl, sendRequest });
  const inventoryFiles = createInventoryFiles({ api, createId });
  const photoPacks = createPhotoPacks({ api });
  const ownFileSet = createOwnFileSet({
    account,
    accountState,
    api,
    authorizer,
    inventoryFiles,
    photoPacks,
  });
  const zones = createZoneDirectory({ accountState, api, logger, ownFileSet });

  return {
    listZones: zones.listZones,
    createOwnZone: zones.createOwnZone,
    pickUngrantedOwnFiles: ownFileSet.pickUngrantedFiles,
    ...createRowSync({ accountState, inventoryFiles, zones }),
    ...createPhotoTransfer({ logger, photoPacks, photoStore, zones }),
    ...createDriveSharing({ account, api, zones }),
    ...createDriveMembership({ account, accountState, api, authorizer }),
    close() {
      isClosed = true;
    },
  };
}
