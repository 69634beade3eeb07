import { FILE_EXISTS, FILE_NOT_FOUND, ignoreErrorCodes, ignoreNotFound } from './driveErrors';
import { listMemberPermissions } from './driveSharing';
import {
  buildInventoryProperties,
  FOLDER_TITLE,
  getPackKey,
  getPackTitle,
  INVENTORY_TITLE,
  listPackIds,
  PACK_COUNT,
} from './fileSet';

/** Creates and maintains the files of the user's own zone. */
export function createOwnFileSet({
  account,
  accountState,
  api,
  authorizer,
  inventoryFiles,
  photoPacks,
}) {
  /** The ids are stored first, so that an interrupted attempt continues with the same files. */
  async function createFiles() {
    const reservedFileIds =
      accountState.get().reservedFileIds ?? (await api.generateFileIds(PACK_COUNT + 2));
    await accountState.update({ reservedFileIds });
    const [folderId, inventoryId, ...packIds] = reservedFileIds;
    const createOnce = (file) => ignoreErrorCodes([FILE_EXISTS], api.createFile(file));

    await createOnce({ id: folderId, title: FOLDER_TITLE, isFolder: true });
    try {
      for (const [packIndex, id] of packIds.entries()) {
        await createOnce({ id, title: getPackTitle(packIndex), parentId: folderId });
      }
      // Other devices find a set by its inventory file, so that is created last.
      const properties = buildInventoryProperties({ folderId, packIds });
      await createOnce({ id: inventoryId, title: INVENTORY_TITLE, parentId: folderId, properties });
    } catch (error) {
      // The user deleted the folder of an interrupted attempt.
      if (error.code === FILE_NOT_FOUND) await accountState.update({ reservedFileIds: null });
      throw error;
    }
    await accountState.update({
      ownFileId: inventoryId,
      ownPackIds: packIds,
      reservedFileIds: null,
    });
  }

  /** Keeps the members, and the photos that no device has downloaded. */
  async function restoreFiles(inventoryFile) {
    await ignoreNotFound(api.untrashFile(inventoryFile.properties.folderId));
    await api.untrashFile(inventoryFile.id);
  }

  /** Withdrawing consent in the Google account also ends the app's access to the files it created. */
  async function pickUngrantedFiles() {
    const { ownFileId, ownPackIds } = accountState.get();
    if (!ownFileId || (await api.findFile(ownFileId))) return;
    const request = { accountName: account.emailAddress, fileIds: [ownFileId, ...ownPackIds] };
    await ignoreErrorCodes(['CANCELLED'], authorizer.pickFiles(request));
  }

  async function replacePack(inventoryFile, packIndex) {
    const folder = await api.findFile(inventoryFile.properties.folderId);
    const parentId = folder && !folder.isTrashed ? folder.id : undefined;
    const pack = await api.createFile({ title: getPackTitle(packIndex), parentId });
    await api.setProperty(inventoryFile.id, getPackKey(packIndex), pack.id);
    for (const permission of await listMemberPermissions(api, inventoryFile.id)) {
      await api.addUserPermission(pack.id, permission);
    }
  }

  /** Takes packs out of the trash, and replaces those that were deleted for good. */
  async function repairPacks(inventoryFile, listedFileIds) {
    for (const [packIndex, packId] of listPackIds(inventoryFile).entries()) {
      if (listedFileIds.has(packId)) continue;
      const pack = await api.findFile(packId);
      if (!pack) await replacePack(inventoryFile, packIndex);
      else if (pack.isTrashed) await api.untrashFile(packId);
    }
  }

  /** Copies a second set's rows and photos into the kept set, and then trashes the second. */
  async function mergeDuplicate(duplicateFile, keptFile) {
    await inventoryFiles.mergeInventory(duplicateFile.id, keptFile.id);
    const keptPackIds = listPackIds(keptFile);
    for (const [packIndex, packId] of listPackIds(duplicateFile).entries()) {
      await ignoreNotFound(photoPacks.copyPhotos(packId, keptPackIds[packIndex]));
    }
    await api.trashFile(duplicateFile.id);
    await ignoreNotFound(api.trashFile(duplicateFile.properties.folderId));
  }

  return { createFiles, mergeDuplicate, pickUngrantedFiles, repairPacks, restoreFiles };
}
