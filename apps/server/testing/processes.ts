import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const API_ENTRY_POINT = new URL('../src/server.ts', import.meta.url);
const WORKER_ENTRY_POINT = new URL('../src/worker.ts', import.meta.url);

export interface TestProcess {
  pid: number | undefined;
  /** Resolves when the process has exited. The default signal is SIGTERM. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Resolves at the first line of standard output that matches `readyPattern`. */
async function startProcess(entryPoint: URL, environment: NodeJS.ProcessEnv, readyPattern: RegExp) {
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entryPoint)], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const readyText = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const match = readyPattern.exec(line);
      if (match) resolve(match[0]);
    });
    child.on('exit', (code) => reject(new Error(`${entryPoint.href} exited with code ${code}`)));
  });
  return {
    pid: child.pid,
    readyText,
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
): Promise<TestProcess & { url: string }> {
  const server = await startProcess(entryPoint, environment, /http:\/\/127\.0\.0\.1:\d+/);
  return { ...server, url: server.readyText };
}

export function startWorkerProcess(environment: NodeJS.ProcessEnv): Promise<TestProcess> {
  return startProcess(WORKER_ENTRY_POINT, environment, /looking for jobs/);
}
