import { FORBIDDEN, ignoreNotFound } from './driveErrors';
import { listFileIds, listPackIds } from './fileSet';
import { buildInviteUrl } from './inviteLinks';
import { createError } from '../../utils/errors/createError';
import { OWN_ZONE_ID } from '../../utils/records/recordTypes';

const DRIVE_ROLES = { editor: 'writer', viewer: 'reader' };

export async function listMemberPermissions(api, fileId) {
  const permissions = await api.listPermissions(fileId);
  return permissions.filter(({ type, role }) => type === 'user' && role !== 'owner');
}

/** Drive does not tell an owner whether a member has picked the files, so `status` is null. */
function toParticipant({ id, name, emailAddress, role }) {
  return {
    id,
    name: name || emailAddress || null,
    role: role === DRIVE_ROLES.editor ? 'editor' : 'viewer',
    status: null,
  };
}

/**
 * The owner's side of sharing. The inventory file's permissions are the list of members. Access to
 * it is granted first and changed last, so whoever can open any file after a failure is still
 * listed, and the owner can repeat the action.
 */
export function createDriveSharing({ account, api, zones }) {
  async function grantAccess(fileId, { emailAddress, role }) {
    try {
      const permission = await api.addUserPermission(fileId, { emailAddress, role });
      // Adding a permission never lowers one that exists.
      if (permission.role !== role) await api.setPermissionRole(fileId, permission.id, role);
    } catch (cause) {
      if (cause.status !== 400 && cause.code !== FORBIDDEN) throw cause;
      throw createError('INVITE_REJECTED', 'Drive refused to share with emailAddress', { cause });
    }
  }

  async function share({ role, emailAddress }) {
    if (emailAddress?.toLowerCase() === account.emailAddress.toLowerCase()) {
      throw createError('INVITE_OWN_ADDRESS', 'emailAddress is that of the owner');
    }
    if (!(await zones.findOwnFileId())) await zones.createOwnZone();
    const fileIds = listFileIds(await zones.fetchInventoryFile(OWN_ZONE_ID));
    for (const fileId of fileIds) {
      await grantAccess(fileId, { emailAddress, role: DRIVE_ROLES[role] });
    }
    return { inviteUrl: buildInviteUrl(fileIds) };
  }

  async function listParticipants() {
    const fileId = await zones.findOwnFileId();
    if (!fileId) return [];
    const permissions = await ignoreNotFound(listMemberPermissions(api, fileId));
    return (permissions ?? []).map(toParticipant);
  }

  /** Also works on trashed files, which members can still open. */
  async function changePermissions(changePermission) {
    const inventoryFile = await api.getFile(await zones.findOwnFileId());
    for (const fileId of [...listPackIds(inventoryFile), inventoryFile.id]) {
      await ignoreNotFound(changePermission(fileId));
    }
  }

  return {
    share,
    listParticipants,
    setParticipantRole: ({ participantId, role }) =>
      changePermissions((fileId) =>
        api.setPermissionRole(fileId, participantId, DRIVE_ROLES[role]),
      ),
    removeParticipant: ({ participantId }) =>
      changePermissions((fileId) => api.removePermission(fileId, participantId)),
  };
}
