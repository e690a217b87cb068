import { getThumbnailAsync } from 'expo-video-thumbnails';

import { videoInspector } from './videoInspector';

const VIDEO_URI = 'file:///cache/clip.mp4';

jest.mock('expo-video-thumbnails');

it('returns the URI and aspect ratio of the thumbnail', async () => {
  const uri = 'file:///cache/thumbnail.jpg';
  jest.mocked(getThumbnailAsync).mockResolvedValue({ uri, width: 1280, height: 720 });

  expect(await videoInspector.createThumbnail(VIDEO_URI, 0)).toEqual({ uri, aspectRatio: 16 / 9 });
});

it('returns no thumbnail for a file that the phone cannot decode', async () => {
  jest.mocked(getThumbnailAsync).mockRejectedValue(new Error('Could not generate thumbnail'));

  expect(await videoInspector.createThumbnail(VIDEO_URI, 0)).toBeNull();
});
