import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';

interface VideoPlaybackProps {
  /** Also use it as the `key`: one instance plays one URL. */
  url: string;
  /** Of the full-screen view. */
  orientation?: 'landscape' | 'portrait';
  /** In seconds. Playback starts at this position, and writes it back when it unmounts. */
  positionRef: RefObject<number>;
  onError: () => void;
}

/** Downloads and plays while it is mounted. It fills its parent. */
export function VideoPlayback({ url, orientation, positionRef, onError }: VideoPlaybackProps) {
  // No `useCaching`: its key is the URL, which changes, and on iOS it fails after a 5 s stall.
  const player = useVideoPlayer({ uri: url });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStartedRef = useRef(false);

  useEffect(() => {
    if (status === 'error') onError();
  }, [onError, status]);

  useEffect(() => {
    // The status returns to readyToPlay after each seek, which must not undo a pause.
    if (status !== 'readyToPlay' || hasStartedRef.current) return;
    hasStartedRef.current = true;
    if (positionRef.current > 0) player.seekBy(positionRef.current);
    player.play();
  }, [player, positionRef, status]);

  // A layout effect is cleaned up before useVideoPlayer releases the native player.
  useLayoutEffect(
    () => () => {
      if (!hasStartedRef.current) return;
      const hasEnded = player.duration > 0 && player.duration - player.currentTime < 1;
      positionRef.current = hasEnded ? 0 : player.currentTime;
    },
    [player, positionRef],
  );

  return (
    <View className="absolute inset-0 items-center justify-center">
      <VideoView
        nativeControls
        player={player}
        contentFit="contain"
        fullscreenOptions={{ enable: true, orientation }}
        style={{ width: '100%', height: '100%' }}
      />
      {status === 'loading' && (
        <View className="pointer-events-none absolute bg-surface p-3">
          <Spinner />
        </View>
      )}
    </View>
  );
}
