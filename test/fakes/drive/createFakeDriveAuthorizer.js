import { randomUUID } from 'node:crypto';

/**
 * One phone's DriveAuthorizer. Like Play services, it returns a cached token until that is
 * cleared. `chosenUser` and `selectFileIds` are what the user does in Google's screens.
 */
export function createFakeDriveAuthorizer(drive, chosenUser) {
  const installationId = randomUUID();
  const tokensByUser = new Map();
  const findUser = (accountName) => drive.users.find((user) => user.emailAddress === accountName);

  function getCachedToken(user) {
    if (!tokensByUser.has(user)) tokensByUser.set(user, drive.issueToken(user));
    return tokensByUser.get(user);
  }

  const authorizer = {
    chosenUser,
    selectFileIds: (fileIds) => fileIds,
    pickerRequests: [],
    getInstallationId: async () => installationId,
    async requestToken() {
      authorizer.chosenUser.hasConsented = true;
      return getCachedToken(authorizer.chosenUser);
    },
    async getToken(accountName) {
      const user = findUser(accountName);
      return user.hasConsented ? getCachedToken(user) : null;
    },
    clearToken: async () => tokensByUser.clear(),
    async pickFiles({ accountName, fileIds }) {
      authorizer.pickerRequests.push(fileIds);
      const user = findUser(accountName);
      for (const fileId of authorizer.selectFileIds(fileIds)) {
        const file = drive.files.filesById.get(fileId);
        if (file?.rolesByUser.has(user)) file.grantedUsers.add(user);
      }
    },
  };
  return authorizer;
}
