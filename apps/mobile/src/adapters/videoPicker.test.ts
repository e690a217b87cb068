import { PermissionStatus } from 'expo';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { createCacheFile } from '../../testing/testFiles';
import { measureDuration } from './measureDuration';
import { videoPicker } from './videoPicker';

jest.mock('./measureDuration');

jest.mock('expo-image-picker');
jest.mock('expo-video', () => ({}));

function selectVideo({ sizeBytes = 1, durationMs = 1000 as number | null }) {
  const { uri } = createCacheFile('ImagePicker/clip.mp4', new Uint8Array(sizeBytes));
  const assets = [{ uri, width: 1280, height: 720, duration: durationMs }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

it('converts the duration from milliseconds to seconds', async () => {
  selectVideo({ durationMs: 240_500 });

  expect(await videoPicker.pickVideo()).toMatchObject({ durationSec: 240.5 });
});

it('reads the size from the file that will be uploaded', async () => {
  selectVideo({ sizeBytes: 2048 });

  expect(await videoPicker.pickVideo()).toMatchObject({ sizeBytes: 2048 });
});

it.each([null, 0])('measures the duration when the picker reports %s', async (durationMs) => {
  selectVideo({ durationMs });
  jest.mocked(measureDuration).mockResolvedValue(42);

  expect(await videoPicker.pickVideo()).toMatchObject({ durationSec: 42 });
});

it('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await videoPicker.pickVideo()).toBeNull();
});

it('opens the picker after the media permission is refused', async () => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });
  selectVideo({});

  expect(await videoPicker.pickVideo()).not.toBeNull();
});

it('picks a match without a copy on Android, and without a conversion on iOS', async () => {
  selectVideo({});
  jest.mocked(launchImageLibraryAsync).mockClear();
  const pickFile = jest.fn().mockResolvedValue({ result: createCacheFile('match.mp4') });
  jest.spyOn(File, 'pickFileAsync').mockImplementation(pickFile);

  const match = await videoPicker.pickMatch();

  expect(match?.isDocument).toBe(Platform.select({ android: true }));
  expect(jest.mocked(launchImageLibraryAsync).mock.calls).toMatchObject(
    Platform.select({ ios: [[{ videoExportPreset: VideoExportPreset.Passthrough }]], default: [] }),
  );
});
