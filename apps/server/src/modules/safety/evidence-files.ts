import type { ReportTargetType } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { isFilePresent, isStorageError } from '../../infrastructure/file-store';
import { getImageFilePath } from '../media/media.service';
import { getRenditionFileName } from '../videos/video-files';

/** A report of a video keeps that video, and a report of a user keeps their photo or logo. */
export function getEvidenceFileName(targetType: ReportTargetType): string {
  return targetType === 'video' ? 'video.mp4' : 'photo.webp';
}

/** The smallest rendition. A ready video has 720p before it has 360p. */
export async function findVideoPath({ fileStore }: AppContext, videoId: string): Promise<string> {
  const smallPath = fileStore.getPath('videos', videoId, getRenditionFileName('360p'));
  if (await isFilePresent(smallPath)) return smallPath;
  return fileStore.getPath('videos', videoId, getRenditionFileName('720p'));
}

/** A storage error is only logged, because the report is already stored and stands without it. */
export async function copyEvidenceFile(
  context: AppContext,
  targetType: ReportTargetType,
  mediaId: string,
): Promise<void> {
  const fileName = getEvidenceFileName(targetType);
  try {
    if (await isFilePresent(context.fileStore.getPath('evidence', mediaId, fileName))) return;
    const sourcePath =
      targetType === 'video'
        ? await findVideoPath(context, mediaId)
        : getImageFilePath(context, mediaId, 'large');
    await context.fileStore.copyFile('evidence', mediaId, fileName, sourcePath);
  } catch (error) {
    if (!isStorageError(error)) throw error;
    context.logger.error({ err: error, mediaId }, 'evidence file not copied');
  }
}
