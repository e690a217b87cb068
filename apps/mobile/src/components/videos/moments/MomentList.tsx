import { calculateReelDurationMs } from '@lucarne/contracts';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Moment } from '@/services/videos/drafts/videoDraftSlice';
import { formatDuration } from '@/utils/format';

import { FrameImage, type FrameLoader } from './frameImages';
import type { MomentEditing } from './useMomentEditing';
import type { Playback } from './usePlayback';

const TILE_WIDTH = 76;
const TILE_GAP = 8;

interface MomentTileProps {
  moment: Moment;
  number: number;
  isActive: boolean;
  frameLoader: FrameLoader;
  onPress: () => void;
}

function MomentTile({ moment, number, isActive, frameLoader, onPress }: MomentTileProps) {
  const { t } = useTranslation();
  const { startMs, endMs, marker } = moment;
  const duration = formatDuration(calculateReelDurationMs([moment]) / 1000);
  // A whole second, so that dragging an edge decodes few frames.
  const middleMs = Math.floor((startMs + endMs) / 2000) * 1000;

  return (
    <Pressable
      role="button"
      aria-label={t(marker ? 'moments.markedTile' : 'moments.tile', { number, duration })}
      className={`h-14 overflow-hidden border-2 bg-border active:opacity-60 ${isActive ? 'border-primary' : 'border-border'}`}
      style={{ width: TILE_WIDTH }}
      onPress={onPress}
    >
      <FrameImage frameLoader={frameLoader} timeMs={marker?.timeMs ?? middleMs} />
      <Text
        variant="label"
        className={`absolute left-0 top-0 px-1.5 ${isActive ? 'bg-primary text-background' : 'bg-black text-white'}`}
        maxFontSizeMultiplier={1.3}
      >
        {number}
      </Text>
      <View className="absolute bottom-0 right-0 flex-row items-center gap-1 bg-black px-1">
        {marker && <View className="h-2.5 w-2.5 rounded-full border-2 border-white" />}
        <Text variant="label" className="text-white" maxFontSizeMultiplier={1.3}>
          {duration}
        </Text>
      </View>
    </Pressable>
  );
}

interface MomentListProps {
  playback: Playback;
  editing: MomentEditing;
  frameLoader: FrameLoader;
}

/** The reel: its preview button, then its moments in playing order. */
export function MomentList({ playback, editing, frameLoader }: MomentListProps) {
  const { t } = useTranslation();
  const { moments, activeMoment } = editing;
  const { isPreviewing } = playback;
  const scrollViewRef = useRef<ScrollView>(null);
  const activeIndex = moments.findIndex((moment) => moment === activeMoment);

  useEffect(() => {
    if (activeIndex === -1) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, activeIndex - 1) * (TILE_WIDTH + TILE_GAP) });
  }, [activeIndex]);

  return (
    <View className="flex-row gap-2 pl-4 pt-3">
      <Pressable
        role="button"
        className="h-14 min-w-16 items-center justify-center gap-0.5 border border-border-input bg-surface px-1 active:opacity-60"
        onPress={() => (isPreviewing ? playback.pause() : playback.startPreview(moments))}
      >
        <Icon icon={isPreviewing ? Square : Play} color="primary" />
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {t(isPreviewing ? 'moments.stopPreview' : 'moments.preview')}
        </Text>
      </Pressable>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: TILE_GAP, paddingRight: 2 * TILE_GAP }}
      >
        {moments.map((moment, index) => (
          <MomentTile
            key={moment.id}
            moment={moment}
            number={index + 1}
            isActive={index === activeIndex}
            frameLoader={frameLoader}
            onPress={() => editing.selectMoment(moment)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
