import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CreateVideoInput, Resolution, Video } from '@lucarne/contracts';

import { runProgram } from '../src/infrastructure/ffmpeg';
import type { TestServer } from './set-up-test-server';
import type { TestClient } from './test-client';
import { runInTemporaryDirectory } from './video-files';
import { getTestVideo, uploadTestVideo } from './videos';

/** Uploads `file`, runs the worker's jobs, and returns the ready or failed video. */
export async function createProcessedVideo(
  server: TestServer,
  client: TestClient,
  file: Buffer,
  input?: Partial<CreateVideoInput>,
): Promise<Video> {
  const upload = await uploadTestVideo(client, file, input);
  await server.runJobs();
  return getTestVideo(client, upload.id);
}

export function getRenditionUrl(video: Video | undefined, resolution: Resolution): string {
  const url = video?.renditions.find((rendition) => rendition.resolution === resolution)?.url;
  if (url === undefined) throw new Error(`No ${resolution} rendition in ${JSON.stringify(video)}`);
  return url;
}

export async function downloadFile(url: string | null): Promise<Buffer> {
  const response = await fetch(url ?? '');
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

/** ffprobe's description of the streams of a served rendition. */
export function probeRendition(
  server: TestServer,
  video: Video,
  resolution: Resolution,
): Promise<Record<string, unknown>[]> {
  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'rendition.mp4');
    await writeFile(filePath, await downloadFile(getRenditionUrl(video, resolution)));
    const output = await runProgram(server.config.ffprobePath, [
      '-of',
      'json',
      '-show_streams',
      filePath,
    ]);
    return (JSON.parse(output) as { streams: Record<string, unknown>[] }).streams;
  });
}
