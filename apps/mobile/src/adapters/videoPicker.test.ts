import { PermissionStatus } from 'expo';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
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

it('reports a refused media permission on iOS only', async () => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({
    status: PermissionStatus.DENIED,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await videoPicker.requestPermission()).toBe(
    Platform.select({ ios: 'blocked', android: 'granted' }),
  );
});
