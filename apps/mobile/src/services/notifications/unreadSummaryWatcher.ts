import type { UnreadSummary } from '@lucarne/contracts';
import random from 'lodash/random';

import type { AppDispatch } from '@/store/AppThunk';
import { waitForDelay } from '@/utils/waitForDelay';

import { notificationsApi, SINGLE_REQUEST } from './notificationsApi';

const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 15_000;
/** A server that is shutting down answers early with no change. */
const MIN_UNCHANGED_INTERVAL_MS = 5000;

const { getUnreadSummary, waitForUnreadChange } = notificationsApi.endpoints;

/** Without a `summary` to compare, the server answers at once. Returns undefined after a failure. */
async function fetchNextSummary(
  dispatch: AppDispatch,
  summary: UnreadSummary | undefined,
  signal: AbortSignal,
): Promise<UnreadSummary | undefined> {
  if (summary === undefined) {
    const result = await dispatch(getUnreadSummary.initiate(undefined, SINGLE_REQUEST));
    return result.isSuccess ? result.data : undefined;
  }
  const request = dispatch(waitForUnreadChange.initiate(summary.latestUnreadId, { track: false }));
  const abortRequest = () => request.abort();
  signal.addEventListener('abort', abortRequest);
  const { data } = await request;
  signal.removeEventListener('abort', abortRequest);
  return data;
}

/** Random, so that the phones of a restarted server do not all return together. */
function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return random(maxDelayMs / 2, maxDelayMs);
}

/**
 * Keeps one request open until `signal` aborts, and passes each response to `handleSummary`.
 * A failed request, or false from `handleSummary`, causes a silent retry.
 */
export async function watchUnreadSummary(
  dispatch: AppDispatch,
  handleSummary: (summary: UnreadSummary) => Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  let handledSummary: UnreadSummary | undefined;
  let failureCount = 0;

  while (!signal.aborted) {
    const startTimeMs = performance.now();
    const summary = await fetchNextSummary(dispatch, handledSummary, signal);
    if (summary === undefined || !(await handleSummary(summary))) {
      handledSummary = undefined;
      failureCount++;
      await waitForDelay(getRetryDelayMs(failureCount), signal);
      continue;
    }

    if (summary.latestUnreadId === handledSummary?.latestUnreadId) {
      const durationMs = performance.now() - startTimeMs;
      await waitForDelay(Math.max(0, MIN_UNCHANGED_INTERVAL_MS - durationMs), signal);
    }
    handledSummary = summary;
    failureCount = 0;
  }
}
