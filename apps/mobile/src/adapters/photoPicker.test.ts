import { SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createCacheFile } from '../../testing/testFiles';
import { photoPicker } from './photoPicker';

const mockResize = jest.fn();
const mockSave = jest.fn(({ format }: { format: SaveFormat }) =>
  Promise.resolve({ uri: `file:///cache/converted.${format}` }),
);

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: () => Promise.resolve({ saveAsync: mockSave, release: jest.fn() }),
      release: jest.fn(),
    }),
  },
}));

function selectImage(fileName: string, width: number, height: number) {
  const file = createCacheFile(`ImagePicker/${fileName}`);
  const assets = [{ uri: file.uri, width, height }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return file;
}

afterEach(() => jest.clearAllMocks());

it('converts a HEIC photo to JPEG', async () => {
  selectImage('portrait.heic', 800, 800);

  expect(await photoPicker.pickPhoto()).toBe('file:///cache/converted.jpeg');
});

it('asks the user to crop a photo to a square', async () => {
  selectImage('portrait.jpg', 800, 800);

  await photoPicker.pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
});

it('saves a logo as PNG, which keeps transparency', async () => {
  selectImage('crest.webp', 300, 400);

  await photoPicker.pickLogo();

  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: SaveFormat.PNG }));
});

it.each([
  { width: 3000, height: 2000, expected: { width: 512 } },
  { width: 2000, height: 3000, expected: { height: 512 } },
])('limits the longer side of a $width x $height logo', async ({ width, height, expected }) => {
  selectImage('crest.png', width, height);

  await photoPicker.pickLogo();

  expect(mockResize).toHaveBeenCalledWith(expected);
});

it('does not enlarge a small photo', async () => {
  selectImage('portrait.jpg', 400, 400);

  await photoPicker.pickPhoto();

  expect(mockResize).not.toHaveBeenCalled();
});

it("deletes the picker's copy of the original", async () => {
  const original = selectImage('portrait.heic', 800, 800);

  await photoPicker.pickPhoto();

  expect(original.exists).toBe(false);
});

it('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toBeNull();
});
