import { strFromU8 } from 'fflate';

import { createResponseError } from './driveErrors';
import { createError } from '../../utils/errors/createError';

const BASE_TIMEOUT_MS = 30000;
/** 20 kB/s. */
const MIN_BYTES_PER_MS = 20;
const RESUME_INCOMPLETE_STATUS = 308;

/**
 * Expo's fetch has no timeout on Android, and aborting does not reject a body that is being read,
 * so the timer also rejects.
 */
async function fetchWithTimeout(fetch, url, options, timeoutMs) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`No complete response within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });

  async function fetchResponse() {
    const response = await fetch(url, { ...options, signal: controller.signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, bytes };
  }

  try {
    return await Promise.race([fetchResponse(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Returns `sendRequest({ method, url, headers, body, byteCount })`, which resolves to
 * `{ status, headers, bytes }` or rejects with a coded error. `byteCount` is the expected size of
 * a download, and extends the timeout. `obtainToken()` resolves to an access token or to null.
 */
export function createDriveHttp({ authorizer, fetch, network }, obtainToken) {
  let cachedToken = null;

  async function getToken() {
    cachedToken ??= await obtainToken();
    if (!cachedToken) throw createError('SIGNED_OUT', 'Google needs the consent of the user again');
    return cachedToken;
  }

  async function sendWithToken({ method, url, headers, body, byteCount }, token) {
    const timeoutMs = BASE_TIMEOUT_MS + (byteCount ?? body?.length ?? 0) / MIN_BYTES_PER_MS;
    const options = {
      method,
      // OkHttp would otherwise keep responses in its disk cache.
      headers: { ...headers, Authorization: `Bearer ${token}`, 'Cache-Control': 'no-store' },
      body,
      credentials: 'omit',
    };
    try {
      return await fetchWithTimeout(fetch, url, options, timeoutMs);
    } catch (cause) {
      const code = network.isOnline() ? 'CLOUD_UNAVAILABLE' : 'OFFLINE';
      throw createError(code, `${method} to Drive failed: ${cause.message}`, { cause });
    }
  }

  return async function sendRequest(request) {
    if (!network.isOnline()) throw createError('OFFLINE', 'The device has no network');

    const token = await getToken();
    let response = await sendWithToken(request, token);
    if (response.status === 401) {
      cachedToken = null;
      await authorizer.clearToken(token);
      response = await sendWithToken(request, await getToken());
    }

    const { status, headers, bytes } = response;
    if (status < 300 || status === RESUME_INCOMPLETE_STATUS) return response;
    throw createResponseError({
      method: request.method,
      status,
      retryAfter: headers.get('Retry-After'),
      bodyText: strFromU8(bytes),
    });
  };
}
