import { EventEmitter } from 'node:events';

import { measureDuration } from './measureDuration';

const VIDEO_URI = 'file:///cache/clip.mp4';
const mockPlayer = Object.assign(new EventEmitter(), { release: jest.fn() });

jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));

afterEach(() => {
  mockPlayer.removeAllListeners();
  jest.clearAllMocks();
});

it('returns the first duration that the player reports', async () => {
  const result = measureDuration(VIDEO_URI);

  mockPlayer.emit('sourceLoad', { duration: null });
  mockPlayer.emit('sourceLoad', { duration: 12.5 });

  expect(await result).toBe(12.5);
});

it('returns no duration for a file that the player refuses', async () => {
  const result = measureDuration(VIDEO_URI);

  mockPlayer.emit('statusChange', { status: 'error' });

  expect(await result).toBeNull();
});

it('releases a player that loads nothing within 5 s', async () => {
  const result = measureDuration(VIDEO_URI);

  jest.advanceTimersByTime(5_000);

  expect(await result).toBeNull();
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
