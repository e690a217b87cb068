import { execFile, type ExecFileException } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';
import { promisify } from 'node:util';

import type { Config } from '../config';
import { StartupError } from '../startup';
import { MINUTE_MS } from './clock';

export type FfmpegConfig = Pick<Config, 'ffmpegPath' | 'ffprobePath'>;

export interface ProgramOptions {
  signal?: AbortSignal;
  isLowPriority?: boolean;
}

/** 8K, the largest frame that a phone records, with the padding that decoders add. */
export const MAX_FRAME_PIXEL_COUNT = 8192 * 4352;

const TIMEOUT_MS = 20 * MINUTE_MS;
// An unprivileged process cannot give a child a lower niceness than its own.
const LOW_PRIORITY_NICENESS = Math.max(10, getPriority());
const CRASH_SIGNALS = ['SIGABRT', 'SIGBUS', 'SIGFPE', 'SIGILL', 'SIGSEGV'];
// ffmpeg handles SIGINT and SIGTERM, and then exits with this code.
const INTERRUPTED_EXIT_CODE = 255;
const STORAGE_FULL_PATTERN = /No space left on device|quota exceeded/;
const MAX_STDERR_LENGTH = 1000;

/**
 * - `rejected`: the program reported an error in its input.
 * - `crashed`: it crashed, or exceeded the timeout or the output limit.
 * - `killed`: another process ended it.
 * - `storage_full`: it could not write its output.
 */
type FailureReason = 'rejected' | 'crashed' | 'killed' | 'storage_full';

export class FfmpegError extends Error {
  constructor(
    readonly reason: FailureReason,
    readonly stderr: string,
  ) {
    super(`FFmpeg failed with reason ${reason}: ${stderr.slice(-MAX_STDERR_LENGTH)}`);
  }
}

export function isInputRejected(error: unknown): error is FfmpegError {
  return error instanceof FfmpegError && error.reason === 'rejected';
}

function getFailureReason({ code, killed, signal, stderr = '' }: ExecFileException): FailureReason {
  if (STORAGE_FULL_PATTERN.test(stderr)) return 'storage_full';
  if (killed || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') return 'crashed';
  if (signal) return CRASH_SIGNALS.includes(signal) ? 'crashed' : 'killed';
  return code === INTERRUPTED_EXIT_CODE ? 'killed' : 'rejected';
}

/** Runs ffmpeg or ffprobe without a shell, and returns its standard output. */
export async function runProgram(
  programPath: string,
  programArguments: string[],
  { signal, isLowPriority }: ProgramOptions = {},
): Promise<string> {
  const execution = promisify(execFile)(programPath, ['-v', 'error', ...programArguments], {
    signal,
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  const { pid } = execution.child;
  if (isLowPriority && pid !== undefined) setPriority(pid, LOW_PRIORITY_NICENESS);

  const { stdout } = await execution.catch((error: Error & ExecFileException) => {
    signal?.throwIfAborted();
    throw pid === undefined ? error : new FfmpegError(getFailureReason(error), error.stderr ?? '');
  });
  return stdout;
}

/** Without the two allow lists, a playlist uploaded as a video opens other files and URLs. */
export function createInputArguments(inputPath: string): string[] {
  return [
    ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
    ['-max_pixels', String(MAX_FRAME_PIXEL_COUNT), '-i', inputPath],
  ].flat();
}

/** Throws a `StartupError` that names the first missing program or library. */
export async function checkFfmpeg({ ffmpegPath, ffprobePath }: FfmpegConfig): Promise<void> {
  const queryProgram = (programPath: string, option: string) =>
    runProgram(programPath, [option]).catch(() => {
      throw new StartupError(
        `Cannot run ${programPath}: install ffmpeg, or set FFMPEG_PATH and FFPROBE_PATH.`,
      );
    });

  if (!(await queryProgram(ffmpegPath, '-filters')).includes(' zscale ')) {
    throw new StartupError(`${ffmpegPath} has no zscale filter: use a build with libzimg.`);
  }
  if (!(await queryProgram(ffmpegPath, '-encoders')).includes(' libx264 ')) {
    throw new StartupError(`${ffmpegPath} has no H.264 encoder: use a build with libx264.`);
  }
  await queryProgram(ffprobePath, '-version');
}
