import { runEntryPoint } from '@lucarne/server/startup';

import { DATA_DIRECTORY, prepareDataDirectory, saveAdminSettings } from './data-directory';
import { prepareDatabase } from './database';
import { loadDemoData } from './demo/load';
import {
  createExpoEnvironment,
  createServerEnvironment,
  getNetworkAddress,
  selectPorts,
  type Ports,
} from './environment';
import { checkFfmpegInstallation, checkPostgres } from './prerequisites';
import { runProcesses, type ProcessDefinition } from './processes';

const WATCH_COMMAND = 'tsx watch --clear-screen=false --include "apps/server/src/views/**"';

const networkAddress = getNetworkAddress();

function defineProcesses(ports: Ports, environment: NodeJS.ProcessEnv): ProcessDefinition[] {
  return [
    { name: 'api', command: `${WATCH_COMMAND} dev/server/api.ts`, env: environment },
    { name: 'worker', command: `${WATCH_COMMAND} dev/server/worker.ts`, env: environment },
    {
      name: 'metro',
      cwd: 'apps/mobile',
      command: `expo start --dev-client --port ${ports.metro}`,
      env: createExpoEnvironment(`http://${networkAddress}:${ports.api}`),
    },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `expo start --port ${ports.preview}`,
      env: createExpoEnvironment(`http://127.0.0.1:${ports.api}`),
    },
  ];
}

function printAddresses(ports: Ports): void {
  console.log(`
Lucarne is running. Ctrl-C stops it.

  Browser preview    http://localhost:${ports.preview}
  Metro, for phones  http://${networkAddress}:${ports.metro}
  API                http://${networkAddress}:${ports.api}
  Test logins        dev/README.md
`);
}

await runEntryPoint(async () => {
  await checkPostgres();
  await checkFfmpegInstallation();
  await prepareDatabase();
  const settings = await prepareDataDirectory(DATA_DIRECTORY, process.env);
  await loadDemoData(settings);

  const isSuccess = await runProcesses(async () => {
    const ports = await selectPorts();
    const environment = createServerEnvironment(settings, ports);
    await saveAdminSettings(DATA_DIRECTORY, environment);
    return {
      definitions: defineProcesses(ports, environment),
      onReady: () => printAddresses(ports),
    };
  });
  if (!isSuccess) process.exitCode = 1;
});
