import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDuration } from '@/utils/format';

import { TimeSlider } from './TimeSlider';
import type { MomentEditing } from './useMomentEditing';
import type { Playback } from './usePlayback';

const SMALL_STEP_MS = 100;
const LARGE_STEP_MS = 5000;
const OVERVIEW_STEP_COUNT = 50;

interface TransportProps extends Pick<MomentEditing, 'moments'> {
  playback: Playback;
}

/** The whole video as one line, with a mark for each moment. */
function OverviewBar({ playback, moments }: TransportProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const { durationMs, positionMs } = playback;
  const getPercentage = (timeMs: number) => `${(100 * timeMs) / Math.max(1, durationMs)}%` as const;

  return (
    <TimeSlider
      label={t('moments.overview')}
      className="h-11 flex-1 justify-center"
      timeMs={positionMs}
      durationMs={durationMs}
      stepMs={durationMs / OVERVIEW_STEP_COUNT}
      getDraggedTimeMs={({ x }) => (x / width) * durationMs}
      onChange={playback.seekTo}
      onDraggingChange={playback.setScrubbing}
    >
      <View
        className="h-1 bg-border"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      />
      {moments.map(({ id, startMs, endMs }) => (
        <View
          key={id}
          className="absolute h-3 min-w-1 bg-primary"
          style={{ left: getPercentage(startMs), width: getPercentage(endMs - startMs) }}
        />
      ))}
      <View
        className="absolute -ml-px h-5 w-0.5 bg-foreground"
        style={{ left: getPercentage(positionMs) }}
      />
    </TimeSlider>
  );
}

function StepButton({ playback, stepMs }: { playback: Playback; stepMs: number }) {
  const { t } = useTranslation();
  const duration = t('moments.seconds', {
    value: useFormatters().formatNumber(Math.abs(stepMs) / 1000, 1),
  });

  return (
    <Pressable
      role="button"
      aria-label={t(stepMs < 0 ? 'moments.stepBack' : 'moments.stepForward', { duration })}
      className="h-11 flex-1 items-center justify-center active:bg-foreground/10"
      onPress={() => playback.seekTo(playback.positionMs + stepMs)}
    >
      <Text variant="strong" maxFontSizeMultiplier={1.2}>
        {`${stepMs < 0 ? '−' : '+'}${duration}`}
      </Text>
    </Pressable>
  );
}

export function TransportControls({ playback, moments }: TransportProps) {
  const { t } = useTranslation();
  const { isPlaying, positionMs, durationMs } = playback;
  const totalTime = formatDuration(durationMs / 1000);

  return (
    <View className="px-4 pb-2">
      <View className="flex-row items-center gap-3">
        {/* A constant length keeps the bar still under the finger. */}
        <Text
          variant="strong"
          style={{ fontVariant: ['tabular-nums'] }}
          maxFontSizeMultiplier={1.3}
        >
          {formatDuration(Math.floor(positionMs / 1000)).padStart(totalTime.length, '0')}
        </Text>
        <OverviewBar playback={playback} moments={moments} />
        <Text color="foreground-secondary" maxFontSizeMultiplier={1.3}>
          {totalTime}
        </Text>
      </View>
      <View className="flex-row items-center">
        <StepButton playback={playback} stepMs={-LARGE_STEP_MS} />
        <StepButton playback={playback} stepMs={-SMALL_STEP_MS} />
        <IconButton
          outlined
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'moments.pause' : 'moments.play')}
          className="mx-2 h-11"
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <StepButton playback={playback} stepMs={SMALL_STEP_MS} />
        <StepButton playback={playback} stepMs={LARGE_STEP_MS} />
      </View>
    </View>
  );
}
