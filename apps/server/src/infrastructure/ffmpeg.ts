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
  stdin?: Buffer | string;
}

/** 8K, the largest frame that a phone records, with the padding that decoders add. */
export const MAX_FRAME_PIXEL_COUNT = 8192 * 4352;

const TIMEOUT_MS = 20 * MINUTE_MS;
// An unprivileged process cannot give a child a lower niceness than its own.
const LOW_PRIORITY_NICENESS = Math.max(10, getPriority());
const CRASH_SIGNALS = ['SIGABRT', 'SIGBUS', 'SIGFPE', 'SIGILL', 'SIGSEGV'];
// ffmpeg handles SIGINT and SIGTERM, and then exits with this code.
const INTERRUPTED_EXIT_CODE = 255;
// The packet list of a whole match takes about 20 MB.
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const MAX_STDERR_LENGTH = 1000;

/**
 * - `rejected`: the program reported an error in its input.
 * - `crashed`: it crashed, or exceeded the timeout or the output limit.
 * - `killed`: another process ended it.
 * - `storage`: it could not read or write the media directory.
 * - `exhausted`: it lacked memory, threads or file descriptors.
 * - `failed`: it reported any other error.
 */
type FailureReason = 'rejected' | 'crashed' | 'killed' | 'storage' | 'exhausted' | 'failed';

// The first match counts, because a fault of the system also makes ffmpeg report invalid data.
const STDERR_PATTERNS: [FailureReason, RegExp][] = [
  ['storage', /No space left|quota exceeded|Stale file handle|Transport endpoint|Read-only file/],
  ['exhausted', /allocate|out of memory|malloc|temporarily unavailable|Too many open files/i],
  // The Matroska demuxer reports a truncated header as an I/O error.
  ['rejected', /File ended prematurely/],
  ['storage', /Input\/output error|Permission denied|No such file/],
  ['rejected', /Invalid (data|argument)|End of file|not yet implemented|decod(er|ing)|error rate/i],
];

export class FfmpegError extends Error {
  constructor(
    readonly reason: FailureReason,
    readonly stderr: string,
  ) {
    super(`FFmpeg failed with reason ${reason}: ${stderr.slice(-MAX_STDERR_LENGTH)}`);
  }
}

export function hasFailureReason(
  error: unknown,
  ...reasons: FailureReason[]
): error is FfmpegError {
  return error instanceof FfmpegError && reasons.includes(error.reason);
}

function getFailureReason({ code, killed, signal, stderr = '' }: ExecFileException): FailureReason {
  const [reason = 'failed'] = STDERR_PATTERNS.find(([, pattern]) => pattern.test(stderr)) ?? [];
  if (reason === 'storage' || reason === 'exhausted') return reason;
  if (killed || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') return 'crashed';
  if (signal) return CRASH_SIGNALS.includes(signal) ? 'crashed' : 'killed';
  return code === INTERRUPTED_EXIT_CODE ? 'killed' : reason;
}

/** Runs ffmpeg or ffprobe without a shell. `stderr` has the errors that it recovered from. */
export async function runProgramWithLog(
  programPath: string,
  programArguments: string[],
  { signal, isLowPriority, stdin }: ProgramOptions = {},
): Promise<{ stdout: string; stderr: string }> {
  const execution = promisify(execFile)(programPath, ['-v', 'error', ...programArguments], {
    signal,
    timeout: TIMEOUT_MS,
    maxBuffer: MAX_OUTPUT_BYTES,
    killSignal: 'SIGKILL',
  });
  const { pid } = execution.child;
  if (isLowPriority && pid !== undefined) setPriority(pid, LOW_PRIORITY_NICENESS);
  // EPIPE means that the program has exited, which `execution` reports.
  execution.child.stdin?.on('error', () => undefined).end(stdin);

  return execution.catch((error: Error & ExecFileException) => {
    signal?.throwIfAborted();
    throw pid === undefined ? error : new FfmpegError(getFailureReason(error), error.stderr ?? '');
  });
}

/** Returns the program's standard output. */
export async function runProgram(
  ...parameters: Parameters<typeof runProgramWithLog>
): Promise<string> {
  return (await runProgramWithLog(...parameters)).stdout;
}

/** Without the two allow lists, a playlist uploaded as a video opens other files and URLs. */
export function createInputArguments(inputPath: string): string[] {
  return [
    ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska,avi,mpegts,mpeg'],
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

  if (!(await queryProgram(ffmpegPath, '-encoders')).includes(' libx264 ')) {
    throw new StartupError(`${ffmpegPath} has no H.264 encoder: use a build with libx264.`);
  }
  await queryProgram(ffprobePath, '-version');
}
