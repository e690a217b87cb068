import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { CHUNK_BYTES } from '@/device/mediaSettings';
import type { RangeRequest, RangeResponse } from '@/device/types/uploadFiles';

import { deleteIfExists, UPLOAD_RANGES_DIRECTORY } from './files';
import { yieldToEventLoop } from './timers';

export function getRangeDirectory(source: File): Directory {
  return new Directory(Paths.cache, UPLOAD_RANGES_DIRECTORY, source.name);
}

// File.slice() would load the whole file into memory.
function readChunk(file: File, offset: number, lengthBytes: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(lengthBytes);
  } finally {
    handle.close();
  }
}

// On a full iPhone, File.write() with `append` raises an Objective-C exception, which ends the app.
function appendChunk(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

async function copyRange(source: File, target: File, request: RangeRequest): Promise<void> {
  const { offset, lengthBytes, signal } = request;
  target.create({ intermediates: true });
  for (let copiedBytes = 0; copiedBytes < lengthBytes; copiedBytes += CHUNK_BYTES) {
    // Android pauses timers in the background, so its single-chunk ranges must not wait for one.
    if (copiedBytes > 0) await yieldToEventLoop();
    if (signal.aborted) {
      throw new Error(`Range at offset ${offset} was aborted after copiedBytes ${copiedBytes}`);
    }
    const chunkBytes = Math.min(CHUNK_BYTES, lengthBytes - copiedBytes);
    appendChunk(target, readChunk(source, offset + copiedBytes, chunkBytes));
  }
}

async function uploadFile(file: File, request: RangeRequest): Promise<RangeResponse> {
  const { status, body } = await file.upload(request.url, {
    httpMethod: 'PUT',
    // Android sets no Content-Type by itself.
    headers: { ...request.headers, 'Content-Type': 'application/octet-stream' },
    sessionType: 'background',
    signal: request.signal,
    onProgress: ({ bytesSent }) => request.onProgress(bytesSent),
  });
  return { status, body };
}

/** The native uploader sends whole files only, so a partial range goes through a temporary copy. */
export async function uploadRange(source: File, request: RangeRequest): Promise<RangeResponse> {
  if (request.offset === 0 && request.lengthBytes === source.size) {
    return uploadFile(source, request);
  }

  const directory = getRangeDirectory(source);
  // A killed process leaves its copy behind, and iOS may still retry that request. Naming a copy
  // after its offset keeps such a retry from sending the bytes of another range.
  deleteIfExists(directory);
  const rangeFile = new File(directory, String(request.offset));
  try {
    await copyRange(source, rangeFile, request);
    return await uploadFile(rangeFile, request);
  } finally {
    deleteIfExists(rangeFile);
  }
}
