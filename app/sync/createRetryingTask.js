const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Doubles with each failure. Up to half is random, so that devices do not retry in step. */
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/**
 * Runs `attempt` one at a time, and again with backoff while it resolves to an error to retry.
 * `attempt` resolves to null otherwise, and never rejects.
 *
 * @param {{attempt: () => Promise<Error|null>, canRetry: () => boolean}} options
 */
export function createRetryingTask({ attempt, canRetry }) {
  let currentRun = Promise.resolve();
  let queuedRun = null;
  let retryTimer = null;
  let failureCount = 0;
  let isRateLimited = false;

  function cancelRetry() {
    clearTimeout(retryTimer);
    isRateLimited = false;
  }

  function retryRun() {
    isRateLimited = false;
    run();
  }

  async function runAttempt() {
    queuedRun = null;
    if (isRateLimited) return;
    cancelRetry();
    const error = await attempt();
    failureCount = error ? failureCount + 1 : 0;
    if (!error || !canRetry()) return;

    isRateLimited = error.code === 'RATE_LIMITED';
    const delayMs = Math.max(getRetryDelayMs(failureCount), error.retryAfterMs ?? 0);
    retryTimer = setTimeout(retryRun, delayMs);
  }

  /**
   * Resolves after an attempt that starts after this call. Calls made during one attempt share the
   * next. Nothing is attempted while the cloud has asked to wait.
   */
  function run() {
    queuedRun ??= currentRun.then(runAttempt);
    currentRun = queuedRun;
    return queuedRun;
  }

  return { run, cancelRetry };
}
