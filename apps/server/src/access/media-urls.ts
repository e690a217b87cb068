import { createHmac, timingSafeEqual } from 'node:crypto';

import type { AppContext } from '../context';
import { createNotFoundError } from '../errors';
import { getTimeMs, HOUR_MS } from '../infrastructure/clock';
import { getActiveViewer, type Viewer } from './viewer';

/** A URL is constant within one period, so it can be cached, and expires at the end of the next. */
const MEDIA_URL_PERIOD_MS = 12 * HOUR_MS;

// Signatures do not compress, and a list page has one per row.
const SIGNATURE_SIZE_BYTES = 16;
const SIGNATURE_PARAMETER = '&signature=';

function createSignature(context: AppContext, unsignedUrl: string): string {
  return createHmac('sha256', context.config.secretKey)
    .update(`media-url:${unsignedUrl}`)
    .digest()
    .toString('base64url', 0, SIGNATURE_SIZE_BYTES);
}

function isSignatureValid(context: AppContext, unsignedUrl: string, signature: string): boolean {
  const expected = Buffer.from(createSignature(context, unsignedUrl));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

function formatViewerParameters(viewer: Viewer): string {
  if (!('shareToken' in viewer)) return `viewer=${viewer.userId}`;
  const { shareToken, signedInUser } = viewer;
  return signedInUser ? `share=${shareToken}&viewer=${signedInUser.userId}` : `share=${shareToken}`;
}

/** An absolute URL that lets `viewer` request `pathname` with no header. */
export function createMediaUrl(context: AppContext, viewer: Viewer, pathname: string): string {
  const periodIndex = Math.floor(getTimeMs(context.clock) / MEDIA_URL_PERIOD_MS);
  const expiresAtSec = ((periodIndex + 2) * MEDIA_URL_PERIOD_MS) / 1000;
  const unsignedUrl = `${pathname}?${formatViewerParameters(viewer)}&expires=${expiresAtSec}`;
  const signature = createSignature(context, unsignedUrl);
  return `${context.config.publicUrl}${unsignedUrl}${SIGNATURE_PARAMETER}${signature}`;
}

/**
 * Returns the viewer for whom `requestUrl` (path and query) was signed, or throws `not_found`.
 * The caller must still check that this viewer may see the file now.
 */
export async function verifyMediaUrl(context: AppContext, requestUrl: string): Promise<Viewer> {
  const [unsignedUrl = '', signature = ''] = requestUrl.split(SIGNATURE_PARAMETER);
  if (!isSignatureValid(context, unsignedUrl, signature)) throw createNotFoundError();

  const { searchParams } = new URL(unsignedUrl, context.config.publicUrl);
  const expiresAtMs = Number(searchParams.get('expires')) * 1000;
  if (expiresAtMs <= getTimeMs(context.clock)) throw createNotFoundError();

  const userId = searchParams.get('viewer');
  const signedInUser = userId === null ? null : await getActiveViewer(context.database, userId);
  const shareToken = searchParams.get('share');
  if (shareToken !== null) return { shareToken, signedInUser };
  if (signedInUser === null) throw createNotFoundError();
  return signedInUser;
}
