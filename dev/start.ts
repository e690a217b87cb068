import { createOperatorLink } from '@lucarne/server/modules/moderation/operator-sessions';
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
import { createDevelopmentContext } from './server/context';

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

async function createOperatorUrl(environment: NodeJS.ProcessEnv, ports: Ports): Promise<string> {
  const context = createDevelopmentContext({
    ...environment,
    PUBLIC_URL: `http://localhost:${ports.api}`,
  });
  return createOperatorLink(context, 'Developer').finally(() => context.database.destroy());
}

function printAddresses(ports: Ports, operatorUrl: string): void {
  console.log(`
Lucarne is running. Ctrl-C stops it.

  Browser preview    http://localhost:${ports.preview}
  Metro, for phones  http://${networkAddress}:${ports.metro}
  API                http://${networkAddress}:${ports.api}
  Operator pages     ${operatorUrl}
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
    const operatorUrl = await createOperatorUrl(environment, ports);
    return {
      definitions: defineProcesses(ports, environment),
      onReady: () => printAddresses(ports, operatorUrl),
    };
  });
  if (!isSuccess) process.exitCode = 1;
});
