import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const WORKER_ENTRY_POINT = new URL('../src/worker.ts', import.meta.url);

export interface TestProcess {
  pid: number | undefined;
  /** Null while the process runs, and after a signal has killed it. */
  getExitCode(): number | null;
  /** Resolves when the process has exited. The default signal is SIGTERM. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServerProcess extends TestProcess {
  url: string;
}

/** Receives each line of standard output and standard error. */
export type OutputListener = (line: string) => void;

/** Resolves at the first line of standard output that matches `readyPattern`. */
async function startProcess(
  entryPoint: URL,
  environment: NodeJS.ProcessEnv,
  readyPattern: RegExp,
  onOutput: OutputListener = () => undefined,
) {
  const nodeOptions = entryPoint.pathname.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...nodeOptions, fileURLToPath(entryPoint)], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  createInterface(child.stderr).on('line', (line) => {
    onOutput(line);
    console.error(line);
  });
  const exit = once(child, 'exit');
  const readyText = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      onOutput(line);
      const match = readyPattern.exec(line);
      if (match) resolve(match[0]);
    });
    child.on('exit', (code) => reject(new Error(`${entryPoint.href} exited with code ${code}`)));
  });
  return {
    pid: child.pid,
    readyText,
    getExitCode: () => child.exitCode,
    async stop(signal?: NodeJS.Signals) {
      child.kill(signal);
      await exit;
    },
  };
}

/** `entryPoint` must print its loopback URL once it is listening. */
export async function startServerProcess(
  entryPoint: URL,
  environment: NodeJS.ProcessEnv,
  onOutput?: OutputListener,
): Promise<ServerProcess> {
  const server = await startProcess(entryPoint, environment, /http:\/\/127\.0\.0\.1:\d+/, onOutput);
  return { ...server, url: server.readyText };
}

export function startWorkerProcess(
  entryPoint: URL,
  environment: NodeJS.ProcessEnv,
  onOutput?: OutputListener,
): Promise<TestProcess> {
  return startProcess(entryPoint, environment, /looking for jobs/, onOutput);
}
