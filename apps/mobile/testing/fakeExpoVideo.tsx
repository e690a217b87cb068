import type { VideoPlayerStatus } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

type StatusListener = (event: { status: VideoPlayerStatus }) => void;

function createFakePlayer(uri: string) {
  const listeners = new Set<StatusListener>();
  return {
    uri,
    status: 'loading',
    currentTime: 0,
    duration: 95,
    play: jest.fn(),
    seekBy: jest.fn(),
    addListener(_eventName: 'statusChange', listener: StatusListener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    emitStatus: (status: VideoPlayerStatus) =>
      listeners.forEach((listener) => listener({ status })),
  };
}

export type FakeVideoPlayer = ReturnType<typeof createFakePlayer>;

export function useVideoPlayer({ uri }: { uri: string }): FakeVideoPlayer {
  const [player] = useState(() => createFakePlayer(uri));
  return player;
}

/** Usage: `screen.getByTestId('video-view').props.player`. */
export function VideoView(props: object) {
  return <View testID="video-view" {...props} />;
}
