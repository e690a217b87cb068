import { type Marker, SPOTLIGHT } from '@lucarne/contracts';
import { VideoView } from 'expo-video';
import clamp from 'lodash/clamp';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';

import { Spinner } from '@/components/ui/Spinner';

import type { Playback } from './usePlayback';

export type FramePoint = Pick<Marker, 'x' | 'y'>;

function Spotlight({ x, y, width, height }: FramePoint & { width: number; height: number }) {
  const radius = SPOTLIGHT.radiusRatio * Math.min(width, height);
  const ringWidth = SPOTLIGHT.ringWidthRatio * Math.min(width, height);
  const surroundWidth = Math.hypot(width, height);
  const circleProps = { cx: x * width, cy: y * height, fill: 'none' };

  return (
    <Svg testID="spotlight" width={width} height={height}>
      <Circle
        {...circleProps}
        r={radius + surroundWidth / 2}
        stroke="black"
        strokeWidth={surroundWidth}
        strokeOpacity={1 - SPOTLIGHT.surroundBrightness}
      />
      <Circle {...circleProps} r={radius + ringWidth / 2} stroke="white" strokeWidth={ringWidth} />
    </Svg>
  );
}

interface VideoStageProps extends PropsWithChildren {
  playback: Playback;
  /** Of the displayed frame. Until it is known, the stage takes no tap and draws no spotlight. */
  aspectRatio: number | undefined;
  spotlight: FramePoint | null | undefined;
  /** Names what a tap on the picture does. */
  label: string;
  onTap: (point: FramePoint) => void;
}

/** The picture, letterboxed in its parent. `children` are drawn over it. */
export function VideoStage({
  playback,
  aspectRatio,
  spotlight,
  label,
  onTap,
  children,
}: VideoStageProps) {
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const width = Math.min(stageSize.width, stageSize.height * (aspectRatio ?? 0));
  const height = width / (aspectRatio ?? 1);
  const tap = Gesture.Tap()
    .withTestId('pictureTap')
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) }));

  return (
    <View
      testID="video-stage"
      className="absolute inset-0 items-center justify-center overflow-hidden bg-black"
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      <View className="pointer-events-none absolute inset-0">
        <VideoView
          playsInline
          player={playback.player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          contentFit="contain"
          style={{ width: '100%', height: '100%' }}
        />
      </View>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="button"
          aria-label={label}
          collapsable={false}
          style={{ width, height }}
        >
          {spotlight && <Spotlight {...spotlight} width={width} height={height} />}
        </View>
      </GestureDetector>
      {playback.hasLoaded ? (
        children
      ) : (
        <View className="absolute bg-surface p-3">
          <Spinner />
        </View>
      )}
    </View>
  );
}
