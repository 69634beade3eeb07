import { strFromU8 } from 'fflate';

import { FILE_CHANGED, ignoreNotFound } from './driveErrors';
import { createError } from '../../utils/errors/createError';

// Version 2 of the API, because version 3 has no etags and ignores If-Match.
const API_PATH = '/drive/v2';
const FILE_FIELDS =
  'id,etag,md5Checksum,fileSize,createdDate,ownedByMe,labels/trashed,capabilities/canEdit,' +
  'owners/displayName,properties(key,value)';
const PERMISSION_FIELDS = 'id,type,role,name,emailAddress';

const BINARY_MIME_TYPE = 'application/octet-stream';
const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';
const MAX_SIMPLE_UPLOAD_BYTE_COUNT = 5e6;
const UPLOAD_CHUNK_MULTIPLE = 256 * 1024;

/**
 * @typedef {object} DriveFile
 * @property {string} id
 * @property {string} etag Changes with the content and with any metadata.
 * @property {string|null} checksum Changes with the content only.
 * @property {number} byteCount
 * @property {string} createdDate RFC 3339.
 * @property {boolean} isOwned
 * @property {boolean} isTrashed
 * @property {boolean} canEdit
 * @property {string|null} ownerName
 * @property {Object<string, string>} properties Visible to this app only.
 */
function toDriveFile(resource) {
  return {
    id: resource.id,
    etag: resource.etag,
    checksum: resource.md5Checksum ?? null,
    byteCount: Number(resource.fileSize ?? 0),
    createdDate: resource.createdDate,
    isOwned: resource.ownedByMe === true,
    isTrashed: resource.labels.trashed,
    canEdit: resource.capabilities.canEdit,
    ownerName: resource.owners?.[0].displayName ?? null,
    properties: Object.fromEntries(
      (resource.properties ?? []).map(({ key, value }) => [key, value]),
    ),
  };
}

const toPropertyResource = ([key, value]) => ({ key, value, visibility: 'PRIVATE' });
const getFilePath = (fileId) => `/files/${encodeURIComponent(fileId)}`;
const getPermissionPath = (fileId, permissionId) =>
  `${getFilePath(fileId)}/permissions/${encodeURIComponent(permissionId)}`;

function parseJsonResponse({ status, bytes }) {
  if (status === 204) return null;
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw createError('CLOUD_UNAVAILABLE', 'The response body is not JSON', { cause });
  }
}

/** The calls of Drive's REST API that the adapter uses. */
export function createDriveApi({ baseUrl, sendRequest }) {
  const buildUrl = (path, query) => `${baseUrl}${path}?${new URLSearchParams(query)}`;

  async function requestJson(method, path, query = {}, resource = undefined) {
    const url = buildUrl(API_PATH + path, query);
    const headers = resource && { 'Content-Type': 'application/json' };
    const body = resource && JSON.stringify(resource);
    return parseJsonResponse(await sendRequest({ method, url, headers, body }));
  }

  async function listItems(path, query, itemFields) {
    const fields = `nextPageToken,items(${itemFields})`;
    const items = [];
    let pageToken;
    do {
      const page = await requestJson('GET', path, {
        ...query,
        fields,
        ...(pageToken && { pageToken }),
      });
      items.push(...(page.items ?? []));
      pageToken = page.nextPageToken;
    } while (pageToken);
    return items;
  }

  async function getFile(fileId) {
    return toDriveFile(await requestJson('GET', getFilePath(fileId), { fields: FILE_FIELDS }));
  }

  async function assertUnchanged(file) {
    const { checksum } = await getFile(file.id);
    if (checksum === file.checksum) return;
    throw createError(FILE_CHANGED, `Checksum ${file.checksum} became ${checksum}`);
  }

  /** Expo's fetch resolves with a partial body when the connection drops, hence the length check. */
  async function downloadBytes(file, start = 0, end = file.byteCount) {
    const byteCount = end - start;
    if (byteCount === 0) return new Uint8Array(0);
    const { bytes } = await sendRequest({
      method: 'GET',
      url: buildUrl(API_PATH + getFilePath(file.id), { alt: 'media' }),
      headers: byteCount < file.byteCount ? { Range: `bytes=${start}-${end - 1}` } : {},
      byteCount,
    });
    if (bytes.length === byteCount) return bytes;
    throw createError(FILE_CHANGED, `Expected ${byteCount} bytes and received ${bytes.length}`);
  }

  /** Drive may evaluate If-Match only when the session starts, so the last chunk waits for a check. */
  async function uploadResumably(file, url, bytes) {
    const session = await sendRequest({
      method: 'PUT',
      url,
      headers: { 'If-Match': file.etag, 'X-Upload-Content-Type': BINARY_MIME_TYPE },
    });
    const uploadChunk = (start, end) =>
      sendRequest({
        method: 'PUT',
        url: session.headers.get('Location'),
        headers: { 'Content-Range': `bytes ${start}-${end - 1}/${bytes.length}` },
        body: bytes.subarray(start, end),
      });
    const lastByteIndex = bytes.length - 1;
    const lastChunkStart = lastByteIndex - (lastByteIndex % UPLOAD_CHUNK_MULTIPLE);
    await uploadChunk(0, lastChunkStart);
    await assertUnchanged(file);
    return uploadChunk(lastChunkStart, bytes.length);
  }

  /** Replaces the content if the etag is still that of `file`, and resolves to the new DriveFile. */
  async function uploadBytes(file, bytes, { keepsPreviousRevision }) {
    const isSimple = bytes.length <= MAX_SIMPLE_UPLOAD_BYTE_COUNT;
    const url = buildUrl(`/upload${API_PATH}${getFilePath(file.id)}`, {
      uploadType: isSimple ? 'media' : 'resumable',
      newRevision: keepsPreviousRevision,
      fields: FILE_FIELDS,
    });
    const headers = { 'If-Match': file.etag, 'Content-Type': BINARY_MIME_TYPE };
    const response = isSimple
      ? await sendRequest({ method: 'PUT', url, headers, body: bytes })
      : await uploadResumably(file, url, bytes);
    return toDriveFile(parseJsonResponse(response));
  }

  /** Creates an empty file or folder. Without an `id`, Drive assigns one. */
  async function createFile({ id, title, parentId, isFolder = false, properties = {} }) {
    const resource = {
      id,
      title,
      mimeType: isFolder ? FOLDER_MIME_TYPE : BINARY_MIME_TYPE,
      parents: parentId && [{ id: parentId }],
      properties: Object.entries(properties).map(toPropertyResource),
      writersCanShare: false,
    };
    return toDriveFile(await requestJson('POST', '/files', { fields: FILE_FIELDS }, resource));
  }

  return {
    assertUnchanged,
    createFile,
    downloadBytes,
    getFile,
    uploadBytes,
    /** Resolves to null when the file does not exist or the app has no access to it. */
    findFile: (fileId) => ignoreNotFound(getFile(fileId)),
    getUser: async () =>
      (await requestJson('GET', '/about', { fields: 'user(permissionId,emailAddress)' })).user,
    /** With the drive.file scope, this lists only files that the app created or the user picked. */
    listFiles: async () =>
      (await listItems('/files', { q: 'trashed = false' }, FILE_FIELDS)).map(toDriveFile),
    generateFileIds: async (count) =>
      (await requestJson('GET', '/files/generateIds', { maxResults: count })).ids,
    trashFile: (fileId) => requestJson('POST', `${getFilePath(fileId)}/trash`, { fields: 'id' }),
    untrashFile: (fileId) =>
      requestJson('POST', `${getFilePath(fileId)}/untrash`, { fields: 'id' }),
    setProperty: (fileId, key, value) =>
      requestJson(
        'POST',
        `${getFilePath(fileId)}/properties`,
        {},
        toPropertyResource([key, value]),
      ),
    listPermissions: (fileId) =>
      listItems(`${getFilePath(fileId)}/permissions`, {}, PERMISSION_FIELDS),
    addUserPermission: (fileId, { emailAddress, role }) =>
      requestJson(
        'POST',
        `${getFilePath(fileId)}/permissions`,
        { sendNotificationEmails: false, fields: PERMISSION_FIELDS },
        { type: 'user', value: emailAddress, role },
      ),
    setPermissionRole: (fileId, permissionId, role) =>
      requestJson('PATCH', getPermissionPath(fileId, permissionId), { fields: 'id' }, { role }),
    removePermission: (fileId, permissionId) =>
      requestJson('DELETE', getPermissionPath(fileId, permissionId)),
  };
}
