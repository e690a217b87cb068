import { File, type FileHandle } from 'expo-file-system';

import type { RangeRequest } from '@/device/types/uploadFiles';

import { createCacheFile } from '../../testing/testFiles';
import { getRangeDirectory, uploadRange } from './uploadRange';

const MIB = 1024 * 1024;

let uploadedBytes: Buffer;

function createRequest(overrides: Partial<RangeRequest>): RangeRequest {
  return {
    path: 'uploads/clip.mp4',
    offset: 2,
    lengthBytes: 4,
    url: 'https://api.example/videos/1/upload',
    headers: {},
    onProgress: jest.fn(),
    signal: new AbortController().signal,
    ...overrides,
  };
}

function uploadDigits(overrides: Partial<RangeRequest> = {}) {
  return uploadRange(createCacheFile('clip.mp4', '0123456789'), createRequest(overrides));
}

// The library exports FileHandle as a type only, so its prototype comes from an instance.
function spyOnWriteBytes() {
  const handle = createCacheFile('empty.mp4').open();
  handle.close();
  return jest.spyOn(Object.getPrototypeOf(handle) as FileHandle, 'writeBytes');
}

beforeEach(() => {
  // A copy of several chunks yields to the event loop through a timer.
  jest.useRealTimers();
  jest.spyOn(File.prototype, 'upload').mockImplementation(function (this: File, _url, options) {
    uploadedBytes = Buffer.from(this.bytesSync());
    options?.onProgress?.({ bytesSent: this.size, totalBytes: this.size });
    return Promise.resolve({ status: 200, body: '', headers: {} });
  });
});

afterEach(() => jest.restoreAllMocks());

it('sends exactly the requested bytes', async () => {
  await uploadDigits({ offset: 2, lengthBytes: 4 });

  expect(uploadedBytes.toString()).toBe('2345');
});

it('sends a binary PUT with the given headers in a background session', async () => {
  await uploadDigits({ headers: { 'Content-Range': 'bytes 2-5/10' } });

  expect(File.prototype.upload).toHaveBeenCalledWith(
    'https://api.example/videos/1/upload',
    expect.objectContaining({
      httpMethod: 'PUT',
      sessionType: 'background',
      headers: { 'Content-Range': 'bytes 2-5/10', 'Content-Type': 'application/octet-stream' },
    }),
  );
});

it('sends a whole file without reading it', async () => {
  const open = jest.spyOn(File.prototype, 'open');

  await uploadDigits({ offset: 0, lengthBytes: 10 });

  expect(open).not.toHaveBeenCalled();
  expect(uploadedBytes.toString()).toBe('0123456789');
});

it('copies a 9 MiB range in chunks of at most 4 MiB', async () => {
  const source = createCacheFile('long.mp4', new Uint8Array(10 * MIB));
  const writeBytes = spyOnWriteBytes();

  await uploadRange(source, createRequest({ offset: MIB, lengthBytes: 9 * MIB }));

  expect(writeBytes.mock.calls.map(([chunk]) => chunk.length)).toEqual([4 * MIB, 4 * MIB, MIB]);
});

it('keeps the byte order across chunks', async () => {
  const content = Buffer.alloc(5 * MIB, 'abcdefg');
  const source = createCacheFile('long.mp4', content);

  await uploadRange(source, createRequest({ offset: 3, lengthBytes: 5 * MIB - 3 }));

  expect(uploadedBytes.equals(content.subarray(3))).toBe(true);
});

it('sends a 4 MiB range while timers are paused', async () => {
  jest.useFakeTimers();
  const source = createCacheFile('long.mp4', new Uint8Array(5 * MIB));

  await uploadRange(source, createRequest({ offset: 0, lengthBytes: 4 * MIB }));

  expect(uploadedBytes.length).toBe(4 * MIB);
});

it('reports progress relative to the offset', async () => {
  const onProgress = jest.fn();

  await uploadDigits({ offset: 2, lengthBytes: 4, onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(4);
});

it('returns the status and body of a refusal', async () => {
  const response = { status: 409, body: '{"offset":0}' };
  jest.mocked(File.prototype.upload).mockResolvedValue({ ...response, headers: {} });

  expect(await uploadDigits()).toEqual(response);
});

it('deletes the temporary copy after a network error', async () => {
  jest.mocked(File.prototype.upload).mockRejectedValue(new Error('Connection lost'));
  const source = createCacheFile('clip.mp4', '0123456789');

  await expect(uploadRange(source, createRequest({}))).rejects.toThrow('Connection lost');

  expect(getRangeDirectory(source).list()).toEqual([]);
});

it('rejects and deletes the temporary copy when the disk is full', async () => {
  const source = createCacheFile('clip.mp4', '0123456789');
  spyOnWriteBytes().mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(uploadRange(source, createRequest({}))).rejects.toThrow('No space left on device');

  expect(getRangeDirectory(source).list()).toEqual([]);
});

it('replaces the copy that a killed process left behind', async () => {
  createCacheFile('upload-ranges/clip.mp4/2', 'stale');

  await uploadDigits({ offset: 2, lengthBytes: 4 });

  expect(uploadedBytes.toString()).toBe('2345');
});

it('sends nothing when aborted during the copy', async () => {
  const controller = new AbortController();
  const source = createCacheFile('long.mp4', new Uint8Array(6 * MIB));
  const request = createRequest({ offset: MIB, lengthBytes: 5 * MIB, signal: controller.signal });

  const result = uploadRange(source, request);
  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(File.prototype.upload).not.toHaveBeenCalled();
});
