import type { CreateVideoInput, Video } from '@lucarne/contracts';

import type { RangeRequest, RangeResponse } from '@/device/types/uploadFiles';

import { TEST_API_URL, type TestContext } from './createTestStore';
import { createProblemReply, type RecordedRequest, Reply } from './fakeServer';
import { createTestPage } from './fixtures/page';
import { createTestVideo } from './fixtures/player';

export function convertToRangeResponse({ status, body }: Reply): RangeResponse {
  return { status, body: JSON.stringify(body) };
}

/** A request that gets no response. Like the phone's adapter, it rejects when it is aborted. */
export function stallRange({ signal }: RangeRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** Adds the video and upload endpoints to the fake server, and connects `sendRange` to them. */
export function installFakeUploadServer({ device, server }: Omit<TestContext, 'store'>) {
  const videosById = new Map<string, Video & { offset: number }>();

  function createVideo({ body }: RecordedRequest) {
    const input = body as CreateVideoInput;
    const video = videosById.get(input.id) ?? {
      ...createTestVideo({ ...input, status: 'uploading' }),
      offset: 0,
    };
    videosById.set(video.id, video);
    server.setHandlers({
      [`GET /uploads/${video.id}`]: video,
      [`PATCH /videos/${video.id}`]: (request: RecordedRequest) =>
        Object.assign(video, request.body),
      [`DELETE /videos/${video.id}`]: () => {
        videosById.delete(video.id);
        return new Reply(204);
      },
    });
    const uploadToken = `token-${server.getRequests('POST /videos').length}`;
    return { ...video, uploadUrl: `${TEST_API_URL}/uploads/${video.id}`, uploadToken };
  }

  /** Stores the first `receivedBytes` of `request`. */
  function storeRange(request: RangeRequest, receivedBytes = request.lengthBytes): Reply {
    const video = videosById.get(request.url.slice(request.url.lastIndexOf('/') + 1));
    if (video === undefined) return createProblemReply('not_found');
    if (request.offset > video.offset) {
      return createProblemReply('upload_offset_mismatch', { offset: video.offset });
    }
    video.offset = Math.max(video.offset, request.offset + receivedBytes);
    if (video.offset === video.sizeBytes) video.status = 'processing';
    return new Reply(200, video);
  }

  const acceptRange = (request: RangeRequest) =>
    Promise.resolve(convertToRangeResponse(storeRange(request)));
  const sendRange = jest.mocked(device.uploadFiles.sendRange).mockImplementation(acceptRange);

  server.setHandlers({
    'POST /videos': createVideo,
    'GET /videos': () => createTestPage([...videosById.values()]),
  });

  return {
    videosById,
    sendRange,
    storeRange,
    acceptRange,
    /** `[offset, lengthBytes]` of each request. */
    getSentRanges: () => sendRange.mock.calls.map(([range]) => [range.offset, range.lengthBytes]),
  };
}
