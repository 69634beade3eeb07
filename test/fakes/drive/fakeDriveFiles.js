import { createHash, randomBytes } from 'node:crypto';

const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

/** The router answers this error with Drive's error body. */
export function createHttpError(status, reason) {
  return Object.assign(new Error(reason), { status, reason });
}

export const createFileId = () => randomBytes(24).toString('base64url');

/**
 * Drive's files and their access rules under the drive.file scope. A user reaches a file only with
 * both a role on it and a grant, which creating or picking the file gives.
 */
export function createFakeDriveFiles() {
  const filesById = new Map();
  let creationCount = 0;

  const isTrashed = (file) =>
    file.isExplicitlyTrashed || Boolean(filesById.get(file.parentId)?.isExplicitlyTrashed);
  const canReach = (user, file) => file.rolesByUser.has(user) && file.grantedUsers.has(user);
  const getEtag = (file) => `"${file.revision}"`;

  function openFile(user, fileId, requiredRoles = ['owner', 'writer', 'reader']) {
    const file = filesById.get(fileId);
    if (!file || !canReach(user, file)) throw createHttpError(404, 'notFound');
    if (requiredRoles.includes(file.rolesByUser.get(user))) return file;
    throw createHttpError(403, 'insufficientFilePermissions');
  }

  /** Any change, also of metadata or permissions, changes the etag. */
  function changeFile(file, changes = {}) {
    Object.assign(file, changes, { revision: file.revision + 1 });
    if (changes.bytes) file.checksum = createHash('md5').update(changes.bytes).digest('hex');
  }

  function addFile(owner, { id = createFileId(), title, mimeType, parents, ...resource }) {
    if (filesById.has(id)) throw createHttpError(409, 'duplicate');
    if (owner.isStorageFull) throw createHttpError(403, 'storageQuotaExceeded');
    creationCount += 1;
    const file = {
      id,
      title,
      owner,
      parentId: parents && openFile(owner, parents[0].id).id,
      createdDate: new Date(Date.UTC(2027, 0, 1) + creationCount).toISOString(),
      properties: new Map(resource.properties?.map(({ key, value }) => [key, value])),
      writersCanShare: resource.writersCanShare ?? true,
      rolesByUser: new Map([[owner, 'owner']]),
      grantedUsers: new Set([owner]),
      isExplicitlyTrashed: false,
      revision: 0,
    };
    if (mimeType !== FOLDER_MIME_TYPE) changeFile(file, { bytes: new Uint8Array(0) });
    filesById.set(id, file);
    return file;
  }

  /** Content counts against the storage of the file's owner, whoever uploads it. */
  function replaceContent(file, bytes) {
    if (file.owner.isStorageFull && bytes.length > file.bytes.length) {
      throw createHttpError(403, 'storageQuotaExceeded');
    }
    changeFile(file, { bytes });
  }

  function toResource(user, file) {
    return {
      id: file.id,
      title: file.title,
      etag: getEtag(file),
      md5Checksum: file.checksum,
      fileSize: file.bytes && String(file.bytes.length),
      createdDate: file.createdDate,
      ownedByMe: file.owner === user,
      labels: { trashed: isTrashed(file) },
      capabilities: { canEdit: file.rolesByUser.get(user) !== 'reader' },
      owners: [{ displayName: file.owner.name }],
      properties:
        file.properties.size > 0
          ? Array.from(file.properties, ([key, value]) => ({ key, value }))
          : undefined,
    };
  }

  return {
    filesById,
    addFile,
    canReach,
    changeFile,
    getEtag,
    isTrashed,
    openFile,
    replaceContent,
    toResource,
  };
}
