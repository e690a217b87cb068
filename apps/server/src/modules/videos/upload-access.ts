import type { UploadState, VideoUpload } from '@lucarne/contracts';

import { isUserActive } from '../../access/user-visibility';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';
import { signToken, verifyToken } from '../../infrastructure/signed-tokens';

/** The lifetime of an upload token, and of an upload that receives no byte. */
export const UPLOAD_LIFETIME_MS = 7 * DAY_MS;

interface VideoKey {
  id: string;
  profileId: string;
}

// Clients choose video IDs, so another player can reuse the ID of a deleted video.
function createTokenSubject(video: VideoKey): string {
  return `${video.profileId}/${video.id}`;
}

/** Issues a token, and starts a new or expired upload. Only a stored byte postpones the expiry. */
export async function renewUpload(
  context: AppContext,
  video: VideoKey,
): Promise<Pick<VideoUpload, 'uploadUrl' | 'uploadToken'>> {
  await context.database
    .updateTable('videos')
    .set({
      status: 'uploading',
      failureCode: null,
      uploadExpiresAt: getTimestamp(context.clock, UPLOAD_LIFETIME_MS),
    })
    .where('id', '=', video.id)
    .where((eb) =>
      eb.or([
        eb('status', '=', 'uploading').and('uploadExpiresAt', 'is', null),
        eb('failureCode', '=', 'upload_expired'),
      ]),
    )
    .execute();
  return {
    uploadUrl: `${context.config.publicUrl}/uploads/${video.id}`,
    uploadToken: signToken(context, {
      audience: 'upload',
      subject: createTokenSubject(video),
      lifetimeMs: UPLOAD_LIFETIME_MS,
    }),
  };
}

/** Throws unless `uploadToken` was issued for `videoId` and the owner's account is active. */
export async function getUploadState(
  context: AppContext,
  videoId: string,
  uploadToken: string,
): Promise<UploadState> {
  const subject = verifyToken(context, 'upload', uploadToken);
  const video = await context.database
    .selectFrom('videos')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'videos.profileId')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select(['videos.id', 'videos.profileId', 'videos.uploadOffset', 'videos.sizeBytes'])
    .where('videos.id', '=', videoId)
    .where(isUserActive())
    .executeTakeFirstOrThrow(createNotFoundError);
  if (subject !== createTokenSubject(video)) throw createNotFoundError();
  return { offset: video.uploadOffset, sizeBytes: video.sizeBytes };
}
