import pick from 'lodash/pick';
import { randomUUID } from 'node:crypto';

import { createFakeDriveFiles, createHttpError } from './fakeDriveFiles';
import { createFakeDriveRoutes } from './fakeDriveRoutes';

export function buildErrorResponse(status, reason, headers = {}) {
  const error = { code: status, errors: [{ reason }] };
  return { status, headers, bytes: Buffer.from(JSON.stringify({ error })) };
}

/** Applies the top level of a `fields` parameter, such as `a,b/c,items(d,e(f))`. */
function selectFields(json, fields) {
  if (!fields) return json;
  const itemFields = /items\((.*)\)/.exec(fields)?.[1];
  if (itemFields)
    return { ...json, items: json.items.map((item) => selectFields(item, itemFields)) };
  const names = fields.replace(/\([^)]*\)|\/\w+/g, '').split(',');
  return pick(json, names);
}

/**
 * The part of Google Drive's REST API, version 2, that the adapter calls. It is written from the
 * API's reference. `handleRequest({ method, url, headers, body })` takes lowercase header names
 * and resolves to `{ status, headers, bytes }`.
 */
export function createFakeDrive() {
  const files = createFakeDriveFiles();
  const users = [];
  const usersByToken = new Map();
  const requests = [];
  const interceptors = [];
  const settings = { pageSize: 100, canMembersLeave: true, isListed: () => true };
  const routes = createFakeDriveRoutes({ files, settings, users });

  function routeRequest({ method, url, headers, body }) {
    const user = usersByToken.get(headers.authorization?.replace('Bearer ', ''));
    if (!user) throw createHttpError(401, 'authError');
    const { pathname, searchParams: query } = new URL(url);
    const json = headers['content-type'] === 'application/json' ? JSON.parse(body) : undefined;

    for (const [routeMethod, pattern, handleRoute] of routes) {
      const match = routeMethod === method && new RegExp(`^${pattern}$`).exec(pathname);
      if (!match) continue;
      const result = handleRoute({ user, url, query, headers, body, json }, ...match.slice(1));
      const text = result.json
        ? JSON.stringify(selectFields(result.json, query.get('fields')))
        : '';
      return { status: 200, headers: {}, bytes: Buffer.from(text), ...result };
    }
    throw createHttpError(400, 'badRequest');
  }

  function createResponse(request) {
    try {
      return routeRequest(request);
    } catch (error) {
      if (!error.status) throw error;
      return buildErrorResponse(error.status, error.reason);
    }
  }

  async function handleRequest(request) {
    const index = interceptors.findIndex(({ isMatch }) => isMatch(request));
    const response =
      index === -1
        ? createResponse(request)
        : await interceptors.splice(index, 1)[0].intercept(() => createResponse(request));
    requests.push({
      method: request.method,
      url: request.url,
      sentByteCount: request.body.length,
      receivedByteCount: response?.bytes.length ?? 0,
    });
    return response;
  }

  /** Creates the user at the first call with their `name`. */
  function getUser(name) {
    const emailAddress = `${name.toLowerCase()}@example.com`;
    if (!users.some((user) => user.name === name)) {
      users.push({ id: `permission${name}`, name, emailAddress, hasConsented: false });
    }
    return users.find((user) => user.name === name);
  }

  function issueToken(user) {
    const token = randomUUID();
    usersByToken.set(token, user);
    return token;
  }

  function revokeConsent(user) {
    user.hasConsented = false;
    usersByToken.clear();
    files.filesById.forEach((file) => file.grantedUsers.delete(user));
  }

  const listFiles = (title) =>
    Array.from(files.filesById.values()).filter(
      (file) => file.title.includes(title) && !files.isTrashed(file),
    );

  return {
    files,
    requests,
    settings,
    users,
    getUser,
    handleRequest,
    issueToken,
    /** Returns the files outside the trash whose title includes `title`. */
    listFiles,
    revokeConsent,
    expireTokens: () => usersByToken.clear(),
    /**
     * `intercept(createResponse)` answers the next request for which `isMatch(request)` holds.
     * Answering null drops the connection.
     */
    interceptOnce: (isMatch, intercept) => void interceptors.push({ isMatch, intercept }),
  };
}
