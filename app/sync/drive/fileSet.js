import times from 'lodash/times';

// A zone is a fixed set of files, because the drive.file scope makes a member pick each one. The
// inventory file's properties name the others.
export const PACK_COUNT = 8;
export const FOLDER_TITLE = 'Lidless';
export const INVENTORY_TITLE = 'inventory.lidless';

export const getPackTitle = (packIndex) => `photos-${packIndex + 1}.lidless`;
export const getPackKey = (packIndex) => `packId${packIndex}`;

export function buildInventoryProperties({ folderId, packIds }) {
  const packEntries = packIds.map((packId, packIndex) => [getPackKey(packIndex), packId]);
  return { kind: 'inventory', folderId, ...Object.fromEntries(packEntries) };
}

export function isInventoryFile(file) {
  return file.properties.kind === 'inventory';
}

export function listPackIds(inventoryFile) {
  return times(PACK_COUNT, (packIndex) => inventoryFile.properties[getPackKey(packIndex)]);
}

/** The inventory file comes first. */
export function listFileIds(inventoryFile) {
  return [inventoryFile.id, ...listPackIds(inventoryFile)];
}
