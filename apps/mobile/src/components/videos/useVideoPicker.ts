import { findVideoLimitViolation } from '@lucarne/contracts';
import ceil from 'lodash/ceil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/Button';
import { useDevice } from '@/device/DeviceContext';
import type { PermissionState } from '@/device/types/permission';
import type { LocalVideo } from '@/device/types/videoPicker';
import { useFormatters } from '@/hooks/useFormatters';
import type { NewVideo } from '@/services/videos/uploads/uploadWrite';
import { formatDuration } from '@/utils/format';

type PickerState =
  | { status: 'idle' | 'picking' }
  | { status: 'picked'; video: NewVideo }
  | { status: 'refused'; message: string; action?: Action };

/** Picks a video from the gallery and checks it against the limits, before any byte is sent. */
export function useVideoPicker() {
  const { t } = useTranslation();
  const { formatMegabytes } = useFormatters();
  const { links, videoInspector, videoPicker } = useDevice();
  const [state, setState] = useState<PickerState>({ status: 'idle' });

  function createPermissionRefusal(permission: PermissionState): PickerState {
    const action = { label: t('common.actions.openSettings'), onPress: links.openSystemSettings };
    return {
      status: 'refused',
      message: t('videos.refusal.permission'),
      action: permission === 'blocked' ? action : undefined,
    };
  }

  async function inspectVideo(video: LocalVideo): Promise<PickerState> {
    const violation = video.sizeBytes === 0 ? 'unreadable' : findVideoLimitViolation(video);
    if (violation !== null) {
      const duration = formatDuration(video.durationSec ?? 0);
      // Rounded up to a whole megabyte, so that a refused size never reads as the limit itself.
      const size = formatMegabytes(ceil(video.sizeBytes, -6));
      return { status: 'refused', message: t(`videos.refusal.${violation}`, { duration, size }) };
    }
    const thumbnailUri = await videoInspector.createThumbnail(video.uri);
    return { status: 'picked', video: { ...video, thumbnailUri } };
  }

  async function requestVideo(): Promise<PickerState> {
    const permission = await videoPicker.requestPermission();
    if (permission !== 'granted') return createPermissionRefusal(permission);
    const video = await videoPicker.pickVideo();
    return video === null ? { status: 'idle' } : inspectVideo(video);
  }

  async function pickVideo(): Promise<void> {
    setState({ status: 'picking' });
    try {
      setState(await requestVideo());
    } catch {
      setState({ status: 'refused', message: t('videos.refusal.unreadable') });
    }
  }

  return { state, pickVideo, resetPicker: () => setState({ status: 'idle' }) };
}
