import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Config } from '../src/config';

/** Returns the path of an ffmpeg that runs `shellCommand` before it does its work. */
export async function createFfmpegWrapper(config: Config, shellCommand: string): Promise<string> {
  const wrapperPath = path.join(config.mediaDirectory, `ffmpeg-${randomUUID()}`);
  const script = `#!/bin/sh\n${shellCommand}\nexec "${config.ffmpegPath}" "$@"\n`;
  await writeFile(wrapperPath, script, { mode: 0o755 });
  return wrapperPath;
}

/** An ffmpeg that blocks each process that would write `fileName` until `resume` is called. */
export async function createPausedEncoder(config: Config, fileName: string) {
  const markerPath = path.join(config.mediaDirectory, `paused-${randomUUID()}`);
  await writeFile(markerPath, '');
  const shellCommand = `case "$*" in *${fileName})
    while [ -e "${markerPath}" ]; do touch "${markerPath}.started"; sleep 0.1; done
  esac`;
  return {
    ffmpegPath: await createFfmpegWrapper(config, shellCommand),
    hasStarted: () => existsSync(`${markerPath}.started`),
    resume: () => rm(markerPath, { force: true }),
  };
}
