import sortBy from 'lodash/sortBy';

import { isInventoryFile, listFileIds, listPackIds } from './fileSet';
import { createError } from '../../utils/errors/createError';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

const OWN_ZONE = { id: OWN_ZONE_ID, role: 'owner', ownerName: null };

/** Drive answers 404 alike for a removed member and for a file that must be picked again. */
function createUnreachableZoneError(zoneId) {
  const code = zoneId === OWN_ZONE_ID ? 'ZONE_DELETED_BY_USER' : 'ACCESS_UNCONFIRMED';
  return createError(code, `The inventory file of zone ${zoneId} is trashed or not found`);
}

/** A shared zone's id is that of its inventory file. */
export function toSharedZone(inventoryFile) {
  const { id, canEdit, ownerName } = inventoryFile;
  return {
    id,
    role: canEdit ? 'editor' : 'viewer',
    ownerName,
    fileIds: listFileIds(inventoryFile),
  };
}

/** Finds the inventory file of each zone. */
export function createZoneDirectory({ accountState, api, logger, ownFileSet }) {
  let listedFilesByZoneId = new Map();
  let ownZoneCreation = null;

  /**
   * Returns the user's inventory files, oldest first. Every device keeps the oldest, so two that
   * created a set at once agree. A listing can lag behind a creation, hence the direct request.
   */
  async function findOwnFiles(listedFiles) {
    const ownFiles = listedFiles.filter((file) => file.isOwned && isInventoryFile(file));
    const { ownFileId } = accountState.get();
    if (ownFileId && !ownFiles.some(({ id }) => id === ownFileId)) {
      const knownFile = await api.findFile(ownFileId);
      if (knownFile && !knownFile.isTrashed) ownFiles.push(knownFile);
    }
    return sortBy(ownFiles, ['createdDate', 'id']);
  }

  async function refreshOwnZone(listedFiles) {
    const [ownFile, ...duplicateFiles] = await findOwnFiles(listedFiles);
    if (!ownFile) return null;
    await accountState.update({ ownFileId: ownFile.id, ownPackIds: listPackIds(ownFile) });
    try {
      await ownFileSet.repairPacks(ownFile, new Set(listedFiles.map(({ id }) => id)));
      for (const file of duplicateFiles) await ownFileSet.mergeDuplicate(file, ownFile);
    } catch (error) {
      logger.warn('Maintaining the own files failed, and the next sync repeats it', error);
    }
    return duplicateFiles.length > 0 ? api.getFile(ownFile.id) : ownFile;
  }

  /** Also adds the zones whose files the user picked on another device. */
  async function refreshSharedZones(inventoryFiles) {
    const { sharedZones, leftZoneIds } = accountState.get();
    const joinedFiles = inventoryFiles.filter(({ id }) => !leftZoneIds.includes(id));
    const listedZones = Object.fromEntries(
      joinedFiles.map((file) => [file.id, toSharedZone(file)]),
    );
    await accountState.update({ sharedZones: { ...sharedZones, ...listedZones } });
  }

  /** One request returns the metadata of every zone. */
  async function listZones() {
    listedFilesByZoneId = new Map();
    const listedFiles = await api.listFiles();
    const sharedFiles = listedFiles.filter((file) => !file.isOwned && isInventoryFile(file));
    await refreshSharedZones(sharedFiles);
    const ownFile = await refreshOwnZone(listedFiles);

    sharedFiles.forEach((file) => listedFilesByZoneId.set(file.id, file));
    if (ownFile) listedFilesByZoneId.set(OWN_ZONE_ID, ownFile);
    const sharedZones = Object.values(accountState.get().sharedZones);
    return [OWN_ZONE, ...sharedZones.map(({ id, role, ownerName }) => ({ id, role, ownerName }))];
  }

  async function findOrCreateOwnFiles() {
    if (await refreshOwnZone(await api.listFiles())) return;
    const { ownFileId } = accountState.get();
    const trashedFile = ownFileId && (await api.findFile(ownFileId));
    if (trashedFile) await ownFileSet.restoreFiles(trashedFile);
    else await ownFileSet.createFiles();
    // Another device may have created a set meanwhile.
    await refreshOwnZone(await api.listFiles());
  }

  /** The engine and an invitation can both ask at once. */
  function createOwnZone() {
    ownZoneCreation ??= findOrCreateOwnFiles().finally(() => {
      ownZoneCreation = null;
    });
    return ownZoneCreation;
  }

  /** Resolves to null when the user's Drive has never held a set. */
  async function findOwnFileId() {
    return (
      accountState.get().ownFileId ?? (await refreshOwnZone(await api.listFiles()))?.id ?? null
    );
  }

  async function fetchInventoryFile(zoneId) {
    listedFilesByZoneId.delete(zoneId);
    if (accountState.get().leftZoneIds.includes(zoneId)) {
      throw createError('ACCESS_REVOKED', `The user left zone ${zoneId}`);
    }
    const fileId = zoneId === OWN_ZONE_ID ? accountState.get().ownFileId : zoneId;
    if (!fileId) throw createError('ZONE_MISSING', 'No inventory file of the own zone is known');
    const file = await api.findFile(fileId);
    if (!file || file.isTrashed) throw createUnreachableZoneError(zoneId);
    return file;
  }

  /** Uses the metadata of the last listZones once, in place of a request. */
  async function takeListedInventoryFile(zoneId) {
    const file = listedFilesByZoneId.get(zoneId);
    listedFilesByZoneId.delete(zoneId);
    return file ?? fetchInventoryFile(zoneId);
  }

  return {
    createOwnZone,
    fetchInventoryFile,
    findOwnFileId,
    listZones,
    takeListedInventoryFile,
    setListedInventoryFile: (zoneId, file) => listedFilesByZoneId.set(zoneId, file),
  };
}
