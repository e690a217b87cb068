import { setTimeout as delay } from 'node:timers/promises';

import { runEntryPoint } from '@lucarne/server/startup';
import concurrently from 'concurrently';

import { prepareDatabase } from './database';
import { loadDemoData } from './demo/load';
import {
  createExpoEnvironment,
  createServerEnvironment,
  getNetworkAddress,
  selectPorts,
} from './environment';
import { selectMediaDirectory } from './media-directory';
import { checkFfmpegInstallation, checkPostgres } from './prerequisites';

const POLL_INTERVAL_MS = 250;
const WATCH_COMMAND = 'tsx watch --clear-screen=false --include "apps/server/src/views/**"';

async function waitUntilReady(url: string): Promise<void> {
  const isReady = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  // The timer is unreferenced so that this process exits when the servers do.
  while (!(await isReady())) await delay(POLL_INTERVAL_MS, undefined, { ref: false });
}

await runEntryPoint(async () => {
  await checkPostgres();
  await checkFfmpegInstallation();
  await prepareDatabase();

  const ports = await selectPorts();
  const networkAddress = getNetworkAddress();
  const apiUrl = `http://${networkAddress}:${ports.api}`;
  const serverEnvironment = await createServerEnvironment(apiUrl, ports);
  serverEnvironment.MEDIA_DIRECTORY = await selectMediaDirectory(serverEnvironment);
  await loadDemoData(serverEnvironment);

  const { result } = concurrently(
    [
      { name: 'api', command: `${WATCH_COMMAND} dev/server/api.ts`, env: serverEnvironment },
      { name: 'worker', command: `${WATCH_COMMAND} dev/server/worker.ts`, env: serverEnvironment },
      {
        name: 'metro',
        cwd: 'apps/mobile',
        command: `expo start --dev-client --port ${ports.metro}`,
        env: createExpoEnvironment(apiUrl),
      },
      {
        name: 'preview',
        cwd: 'dev/preview',
        command: `expo start --port ${ports.preview}`,
        env: createExpoEnvironment(`http://127.0.0.1:${ports.api}`),
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
  );

  async function printAddresses(): Promise<void> {
    await waitUntilReady(`http://127.0.0.1:${ports.api}/health`);
    await waitUntilReady(`http://127.0.0.1:${ports.metro}/status`);
    await waitUntilReady(`http://127.0.0.1:${ports.preview}/status`);
    console.log(`
Lucarne is running. Ctrl-C stops it.

  Browser preview    http://localhost:${ports.preview}
  Metro, for phones  http://${networkAddress}:${ports.metro}
  API                ${apiUrl}
  Test logins        dev/README.md
`);
  }
  void printAddresses();

  await result.catch(() => {
    process.exitCode = 1;
  });
});
