import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Moment } from '@/services/videos/drafts/videoDraftSlice';

import { FrameImage, type FrameLoader } from './frameImages';
import { TimeSlider } from './TimeSlider';
import type { MomentEditing } from './useMomentEditing';
import type { Playback } from './usePlayback';

const TILE_WIDTH = 64;
const MIN_TILE_COUNT = 5;
const MAX_TILE_DURATION_MS = 4000;
const HANDLE_WIDTH = 44;
const ACCESSIBILITY_STEP_MS = 1000;

interface MomentOutlineProps {
  moment: Moment;
  number: number;
  getX: (timeMs: number) => number;
}

function MomentOutline({ moment: { startMs, endMs, marker }, number, getX }: MomentOutlineProps) {
  return (
    <>
      <View
        className="absolute inset-y-1.5 items-start border-2 border-primary"
        style={{ left: getX(startMs), width: getX(endMs) - getX(startMs) }}
      >
        <Text
          variant="label"
          color="background"
          className="bg-primary px-1"
          maxFontSizeMultiplier={1.3}
        >
          {number}
        </Text>
      </View>
      {marker && (
        <View
          className="absolute bottom-3 -ml-2 h-4 w-4 rounded-full border-2 border-white bg-black/50"
          style={{ left: getX(marker.timeMs) }}
        />
      )}
    </>
  );
}

interface FilmstripProps {
  playback: Playback;
  editing: MomentEditing;
  frameLoader: FrameLoader;
}

/** The seconds around the current time, which slide under a fixed playhead. */
export function Filmstrip({ playback, editing, frameLoader }: FilmstripProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { durationMs, positionMs } = playback;
  // While an edge is dragged, the strip stands still and the playhead follows the finger.
  const [edgeDrag, setEdgeDrag] = useState<{ momentId: string; centerMs: number }>();

  const tileDurationMs = clamp(Math.ceil(durationMs / MIN_TILE_COUNT), 1, MAX_TILE_DURATION_MS);
  const msPerPoint = tileDurationMs / TILE_WIDTH;
  const leftMs = (edgeDrag?.centerMs ?? positionMs) - (width / 2) * msPerPoint;
  const rightMs = Math.min(durationMs, leftMs + width * msPerPoint);
  const getX = (timeMs: number) => (timeMs - leftMs) / msPerPoint;
  const firstTileMs = Math.max(0, Math.floor(leftMs / tileDurationMs) * tileDurationMs);
  const adjustedMoment =
    editing.moments.find(({ id }) => id === edgeDrag?.momentId) ?? editing.activeMoment;

  return (
    <View className="h-16 overflow-hidden">
      <TimeSlider
        label={t('moments.filmstrip')}
        className="flex-1"
        timeMs={positionMs}
        durationMs={durationMs}
        stepMs={ACCESSIBILITY_STEP_MS}
        getDraggedTimeMs={(drag) => drag.initialTimeMs - drag.translationX * msPerPoint}
        onChange={playback.seekTo}
        onDraggingChange={playback.setScrubbing}
      >
        <View className="pointer-events-none flex-1">
          {range(firstTileMs, rightMs, tileDurationMs).map((timeMs) => (
            <View
              key={timeMs}
              className="absolute inset-y-1.5 overflow-hidden bg-border"
              style={{
                left: getX(timeMs),
                width: Math.min(TILE_WIDTH - 1, getX(durationMs) - getX(timeMs)),
              }}
            >
              <FrameImage frameLoader={frameLoader} timeMs={timeMs} />
            </View>
          ))}
          {editing.moments.map(
            (moment, index) =>
              moment.endMs > leftMs &&
              moment.startMs < rightMs && (
                <MomentOutline key={moment.id} moment={moment} number={index + 1} getX={getX} />
              ),
          )}
        </View>
      </TimeSlider>
      {adjustedMoment &&
        !playback.isPlaying &&
        (['startMs', 'endMs'] as const).map((edge) => (
          <TimeSlider
            key={edge}
            label={t(`moments.edges.${edge}`)}
            className={`absolute inset-y-0 py-1.5 ${edge === 'startMs' ? 'items-end' : 'items-start'}`}
            style={{
              width: HANDLE_WIDTH,
              left: getX(adjustedMoment[edge]) - (edge === 'startMs' ? HANDLE_WIDTH : 0),
            }}
            timeMs={adjustedMoment[edge]}
            durationMs={durationMs}
            stepMs={ACCESSIBILITY_STEP_MS}
            getDraggedTimeMs={(drag) => drag.initialTimeMs + drag.translationX * msPerPoint}
            onChange={(timeMs) => editing.moveMomentEdge(adjustedMoment, edge, timeMs)}
            onDraggingChange={(isDragging) => {
              playback.setScrubbing(isDragging);
              setEdgeDrag(
                isDragging ? { momentId: adjustedMoment.id, centerMs: positionMs } : undefined,
              );
            }}
          >
            <View className="w-4 flex-1 items-center justify-center bg-primary">
              <View className="h-5 w-0.5 bg-background" />
            </View>
          </TimeSlider>
        ))}
      <View
        className="pointer-events-none absolute inset-y-0 -ml-0.5 w-1 border-x border-surface bg-foreground"
        style={{ left: getX(positionMs) }}
      />
    </View>
  );
}
