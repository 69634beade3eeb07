import times from 'lodash/times';

import { createFileId, createHttpError } from './fakeDriveFiles';

const EDIT_ROLES = ['owner', 'writer'];
const MAX_SIMPLE_UPLOAD_BYTE_COUNT = 5 * 1024 * 1024;
const UPLOAD_CHUNK_MULTIPLE = 256 * 1024;

// A route is `[method, path pattern, handler]`. The handler receives the request and the pattern's
// groups, and returns `{ status?, headers?, json?, bytes? }`.

function selectPage(items, query, pageSize) {
  const start = Number(query.get('pageToken') ?? 0);
  const end = start + pageSize;
  const nextPageToken = end < items.length ? String(end) : undefined;
  return { json: { items: items.slice(start, end), nextPageToken } };
}

function createFileRoutes({ files, settings }) {
  function listFiles({ user, query }) {
    if (query.get('q') !== 'trashed = false') throw createHttpError(400, 'invalid');
    const resources = Array.from(files.filesById.values())
      .filter((file) => files.canReach(user, file) && !files.isTrashed(file))
      .filter((file) => settings.isListed(file))
      .map((file) => files.toResource(user, file));
    return selectPage(resources, query, settings.pageSize);
  }

  function getFile({ user, query, headers }, fileId) {
    const file = files.openFile(user, fileId);
    if (query.get('alt') !== 'media') return { json: files.toResource(user, file) };
    if (!headers.range) return { bytes: file.bytes };
    const [start, last] = headers.range.match(/\d+/g).map(Number);
    if (start >= file.bytes.length) throw createHttpError(416, 'requestedRangeNotSatisfiable');
    return { status: 206, bytes: file.bytes.subarray(start, last + 1) };
  }

  function setTrashed({ user }, fileId, action) {
    const file = files.openFile(user, fileId, ['owner']);
    files.changeFile(file, { isExplicitlyTrashed: action === 'trash' });
    return { json: files.toResource(user, file) };
  }

  function setProperty({ user, json }, fileId) {
    const file = files.openFile(user, fileId, EDIT_ROLES);
    file.properties.set(json.key, json.value);
    files.changeFile(file);
    return { json };
  }

  const getAbout = ({ user }) => ({
    json: { user: { permissionId: user.id, emailAddress: user.emailAddress } },
  });
  const generateIds = ({ query }) => ({
    json: { ids: times(Number(query.get('maxResults')), createFileId) },
  });
  const insertFile = ({ user, json }) => ({
    json: files.toResource(user, files.addFile(user, json)),
  });

  return [
    ['GET', '/drive/v2/about', getAbout],
    ['GET', '/drive/v2/files', listFiles],
    ['POST', '/drive/v2/files', insertFile],
    ['GET', '/drive/v2/files/generateIds', generateIds],
    ['GET', '/drive/v2/files/([^/]+)', getFile],
    ['POST', '/drive/v2/files/([^/]+)/(trash|untrash)', setTrashed],
    ['POST', '/drive/v2/files/([^/]+)/properties', setProperty],
  ];
}

/** A resumable upload checks If-Match only when it starts, which is the least that Drive may do. */
function createUploadRoutes({ files }) {
  const sessions = [];

  function continueUpload({ user, query, headers, body }, file) {
    const chunks = sessions[query.get('upload_id')];
    const [start, last, totalByteCount] = headers['content-range'].match(/\d+/g).map(Number);
    const isLastChunk = last + 1 === totalByteCount;
    const isAligned = isLastChunk || body.length % UPLOAD_CHUNK_MULTIPLE === 0;
    if (!isAligned || start !== Buffer.concat(chunks).length || body.length !== last + 1 - start) {
      throw createHttpError(400, 'badContent');
    }
    chunks.push(body);
    if (!isLastChunk) return { status: 308, headers: { range: `bytes=0-${last}` } };
    files.replaceContent(file, Buffer.concat(chunks.splice(0)));
    return { json: files.toResource(user, file) };
  }

  function uploadContent(request, fileId) {
    const { user, url, query, headers, body } = request;
    const file = files.openFile(user, fileId, EDIT_ROLES);
    if (query.has('upload_id')) return continueUpload(request, file);
    if ('if-match' in headers && headers['if-match'] !== files.getEtag(file)) {
      throw createHttpError(412, 'conditionNotMet');
    }
    if (query.get('uploadType') === 'resumable') {
      return { headers: { location: `${url}&upload_id=${sessions.push([]) - 1}` } };
    }
    if (body.length > MAX_SIMPLE_UPLOAD_BYTE_COUNT) throw createHttpError(413, 'uploadTooLarge');
    files.replaceContent(file, body);
    return { json: files.toResource(user, file) };
  }

  return [['PUT', '/upload/drive/v2/files/([^/]+)', uploadContent]];
}

function createPermissionRoutes({ files, settings, users }) {
  const toPermission = ([{ id, name, emailAddress }, role]) => ({
    id,
    type: 'user',
    role,
    name,
    emailAddress,
  });

  function openForSharing(user, fileId) {
    const { writersCanShare } = files.openFile(user, fileId);
    return files.openFile(user, fileId, writersCanShare ? EDIT_ROLES : ['owner']);
  }

  function getMember(file, permissionId) {
    const member = Array.from(file.rolesByUser.keys()).find(({ id }) => id === permissionId);
    if (!member) throw createHttpError(404, 'notFound');
    return member;
  }

  function setRole(file, member, role) {
    file.rolesByUser.set(member, role);
    files.changeFile(file);
    return { json: toPermission([member, role]) };
  }

  function listPermissions({ user, query }, fileId) {
    const permissions = Array.from(openForSharing(user, fileId).rolesByUser, toPermission);
    return selectPage(permissions, query, settings.pageSize);
  }

  /** Only permissions for one user are supported, so a public link fails any test. */
  function insertPermission({ user, json }, fileId) {
    const file = openForSharing(user, fileId);
    const member = users.find(({ emailAddress }) => emailAddress === json.value?.toLowerCase());
    if (json.type !== 'user' || !member) throw createHttpError(400, 'invalidSharingRequest');
    const currentRole = file.rolesByUser.get(member);
    return setRole(file, member, EDIT_ROLES.includes(currentRole) ? currentRole : json.role);
  }

  function patchPermission({ user, json }, fileId, permissionId) {
    const file = openForSharing(user, fileId);
    return setRole(file, getMember(file, permissionId), json.role);
  }

  function deletePermission({ user }, fileId, permissionId) {
    const isLeaving = permissionId === user.id && settings.canMembersLeave;
    const file = isLeaving ? files.openFile(user, fileId) : openForSharing(user, fileId);
    const member = getMember(file, permissionId);
    file.rolesByUser.delete(member);
    file.grantedUsers.delete(member);
    files.changeFile(file);
    return { status: 204 };
  }

  return [
    ['GET', '/drive/v2/files/([^/]+)/permissions', listPermissions],
    ['POST', '/drive/v2/files/([^/]+)/permissions', insertPermission],
    ['PATCH', '/drive/v2/files/([^/]+)/permissions/([^/]+)', patchPermission],
    ['DELETE', '/drive/v2/files/([^/]+)/permissions/([^/]+)', deletePermission],
  ];
}

export function createFakeDriveRoutes(context) {
  return [createFileRoutes, createUploadRoutes, createPermissionRoutes].flatMap((createRoutes) =>
    createRoutes(context),
  );
}
