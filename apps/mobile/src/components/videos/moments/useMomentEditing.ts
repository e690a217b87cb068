import { type Marker, MAX_SEGMENT_COUNT } from '@lucarne/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import {
  containsTime,
  createMoment,
  insertMoment,
  type MomentEdge,
  moveEdge,
} from '@/services/videos/drafts/moments';
import { updateVideoDraft } from '@/services/videos/drafts/videoDraftActions';
import type { Moment } from '@/services/videos/drafts/videoDraftSlice';
import { useAppDispatch } from '@/store/hooks';

import type { Playback } from './usePlayback';

/** The stored position is rounded down to this, so that playback seldom writes to storage. */
const STORED_POSITION_STEP_MS = 5000;
const POSITION_STORE_DELAY_MS = 500;

/** The changes to the draft's moments. Each is stored at once. */
export function useMomentEditing(moments: Moment[], playback: Playback) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { positionMs, durationMs } = playback;
  const [selectedId, setSelectedId] = useState<string>();
  const momentsAtPosition = moments.filter((moment) => containsTime(moment, positionMs));
  const activeMoment =
    momentsAtPosition.find(({ id }) => id === selectedId) ?? momentsAtPosition[0];

  const storedPositionMs = positionMs - (positionMs % STORED_POSITION_STEP_MS);
  useEffect(() => {
    const storePosition = () => void dispatch(updateVideoDraft({ positionMs: storedPositionMs }));
    const timer = setTimeout(storePosition, POSITION_STORE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, storedPositionMs]);

  const hideUndoToast = useEffectEvent(() => toast.hideToast());
  useEffect(() => () => hideUndoToast(), []);

  function saveMoments(newMoments: Moment[]): void {
    // Its Undo would restore a list that lacks this change.
    toast.hideToast();
    void dispatch(updateVideoDraft({ moments: newMoments }));
  }

  function replaceMoment(newMoment: Moment): void {
    saveMoments(moments.map((moment) => (moment.id === newMoment.id ? newMoment : moment)));
    setSelectedId(newMoment.id);
  }

  return {
    moments,
    /** The moment under the playhead. */
    activeMoment,
    canKeepMoment: playback.hasLoaded && !activeMoment && moments.length < MAX_SEGMENT_COUNT,

    keepMoment: (): void => {
      playback.pause();
      saveMoments([...moments, createMoment(moments, positionMs, durationMs)]);
    },
    selectMoment: ({ id, startMs, marker }: Moment): void => {
      setSelectedId(id);
      playback.seekTo(marker?.timeMs ?? startMs);
    },
    setMarker: (marker: Marker | null): void => {
      if (activeMoment) replaceMoment({ ...activeMoment, marker });
    },
    moveMomentEdge: (moment: Moment, edge: MomentEdge, timeMs: number): void => {
      const newMoment = moveEdge(moment, edge, timeMs, durationMs);
      playback.seekTo(edge === 'startMs' ? newMoment.startMs : newMoment.endMs - 1);
      replaceMoment(newMoment);
    },
    reorderMoment: (moment: Moment, index: number): void => {
      saveMoments(insertMoment(moments, moment, index));
    },
    removeMoment: (moment: Moment): void => {
      saveMoments(moments.filter(({ id }) => id !== moment.id));
      toast.showSuccess(t('moments.removed'), {
        action: { label: t('common.actions.undo'), onPress: () => saveMoments(moments) },
      });
    },
  };
}

export type MomentEditing = ReturnType<typeof useMomentEditing>;
