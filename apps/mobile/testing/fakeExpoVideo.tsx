import { EventEmitter } from 'node:events';

import { screen } from '@testing-library/react-native';
import type { VideoPlayerStatus } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

type Listener = (event: object) => void;

function createFakePlayer(uri: string) {
  const emitter = new EventEmitter();
  const player = {
    uri,
    status: 'loading',
    playing: false,
    currentTime: 0,
    duration: 95,
    play: jest.fn((): void => void (player.playing = true)),
    pause: jest.fn((): void => void (player.playing = false)),
    seekBy: jest.fn(),
    addListener(eventName: string, listener: Listener) {
      emitter.on(eventName, listener);
      return { remove: () => void emitter.off(eventName, listener) };
    },
    emitStatus: (status: VideoPlayerStatus) => void emitter.emit('statusChange', { status }),
  };
  return player;
}

type FakeVideoPlayer = ReturnType<typeof createFakePlayer>;

export function useVideoPlayer({ uri }: { uri: string }): FakeVideoPlayer {
  const [player] = useState(() => createFakePlayer(uri));
  return player;
}

export function VideoView(props: object) {
  return <View testID="video-view" {...props} />;
}

export function getVideoPlayer(): FakeVideoPlayer {
  return (screen.getByTestId('video-view').props as { player: FakeVideoPlayer }).player;
}
