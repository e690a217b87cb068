import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';

import type { MomentEditing } from './useMomentEditing';
import type { Playback } from './usePlayback';
import { type FramePoint, VideoStage } from './VideoStage';

function StageCaption({ text }: { text: string }) {
  return (
    <Text
      variant="label"
      className="bg-black/80 px-3 py-2 text-center text-white"
      maxFontSizeMultiplier={1.3}
    >
      {text}
    </Text>
  );
}

interface MarkerStageProps {
  playback: Playback;
  editing: MomentEditing;
  aspectRatio: number | undefined;
}

/** A tap marks the player when the video is paused inside a moment. Otherwise it plays or pauses. */
export function MarkerStage({ playback, editing, aspectRatio }: MarkerStageProps) {
  const { t } = useTranslation();
  const { isPlaying, positionMs } = playback;
  const marker = editing.activeMoment?.marker;
  const canMark = editing.activeMoment !== undefined && !isPlaying;
  const isOnMarker = canMark && marker?.timeMs === positionMs;

  function handleTap(point: FramePoint) {
    if (canMark) editing.setMarker({ ...point, timeMs: positionMs });
    else if (isPlaying) playback.pause();
    else playback.play();
  }

  return (
    <View className="min-h-40 flex-1">
      <VideoStage
        playback={playback}
        aspectRatio={aspectRatio}
        spotlight={isOnMarker ? marker : playback.heldMarker}
        label={t(canMark ? 'moments.marker.add' : 'moments.picture')}
        onTap={handleTap}
      >
        {canMark && !marker && (
          <View className="pointer-events-none absolute top-0">
            <StageCaption text={t('moments.marker.hint')} />
          </View>
        )}
        {canMark && marker && (
          <Pressable
            role="button"
            className="absolute right-0 top-0 min-h-11 active:opacity-60"
            onPress={() => (isOnMarker ? editing.setMarker(null) : playback.seekTo(marker.timeMs))}
          >
            <StageCaption text={t(isOnMarker ? 'moments.marker.remove' : 'moments.marker.show')} />
          </Pressable>
        )}
      </VideoStage>
    </View>
  );
}
