import type { VideoDetailsInput } from '@lucarne/contracts';
import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';
import difference from 'lodash/difference';

import type { LocalVideo } from '@/device/types/videoPicker';
import { deleteStoredFiles } from '@/services/offline/QueuedWrite';
import { uploadWrite } from '@/services/videos/uploads/uploadWrite';
import type { AppThunk } from '@/store/AppThunk';

import { type ClipOptions, createClip } from './clips';
import {
  selectVideoDraft,
  type VideoDraft,
  videoDraftReplaced,
  type VideoSource,
} from './videoDraftSlice';

function listFilePaths(draft: VideoDraft | null): string[] {
  if (draft === null) return [];
  const { source, clip } = draft;
  return compact([
    source.origin !== 'document' && source.location,
    clip?.filePath,
    clip?.thumbnailPath,
  ]);
}

/** Stores `draft`, then deletes the files that only the previous one used, except `keptPaths`. */
function replaceDraft(draft: VideoDraft | null, keptPaths: string[] = []): AppThunk {
  return async (dispatch, getState, { device, saveState }) => {
    const previousPaths = listFilePaths(selectVideoDraft(getState()));
    dispatch(videoDraftReplaced(draft));
    await saveState();
    await deleteStoredFiles(device, difference(previousPaths, listFilePaths(draft), keptPaths));
  };
}

/** Resolves once `video` would survive a restart. */
export function startVideoDraft(video: LocalVideo, origin: VideoSource['origin']): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const { uri, sizeBytes, durationSec } = video;
    const location = origin === 'document' ? uri : await device.uploadFiles.storeFile(uri);
    await dispatch(
      replaceDraft({
        id: randomUUID(),
        source: { origin, location, sizeBytes, durationSec },
        moments: [],
        positionMs: 0,
        clip: null,
        formValues: null,
      }),
    );
  };
}

export function updateVideoDraft(changes: Partial<VideoDraft>): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectVideoDraft(getState());
    if (draft === null) return;
    await dispatch(replaceDraft({ ...draft, ...(changes.moments && { clip: null }), ...changes }));
  };
}

export function discardVideoDraft(): AppThunk {
  return replaceDraft(null);
}

/** Gives the draft its `clip`, unless it has one. */
export function prepareClip(options: ClipOptions = {}): AppThunk {
  return async (dispatch, getState, { device }) => {
    const draft = selectVideoDraft(getState());
    if (draft === null || draft.clip !== null) return;
    await dispatch(updateVideoDraft({ clip: await createClip(device, draft, options) }));
  };
}

/** Moves the draft's clip to the outbox. It needs no connection. */
export function queueVideoDraft(details: VideoDetailsInput): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectVideoDraft(getState());
    if (!draft?.clip) return;
    const { id, clip } = draft;
    // With no await between them, both changes are stored in one write.
    await Promise.all([
      dispatch(uploadWrite.enqueue({ ...clip, id, details, isCreated: false, offset: 0 })),
      dispatch(replaceDraft(null, compact([clip.filePath, clip.thumbnailPath]))),
    ]);
  };
}
