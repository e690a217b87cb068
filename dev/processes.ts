import { stripVTControlCharacters } from 'node:util';

import concurrently, { type Command, type ConcurrentlyCommandInput } from 'concurrently';

export type ProcessDefinition = Exclude<ConcurrentlyCommandInput, string>;

/** What Fastify, graphile-worker and Expo print once they serve. */
const READY_PATTERN = /Server listening at|looking for jobs|Waiting on http/;
const PORT_IN_USE_PATTERN = /EADDRINUSE|Port \d+ is (running|being used)/;

type StartupResult = 'ready' | 'port_in_use' | 'exited';

/** Reads the output, because another program can answer on the port that this one has lost. */
function waitForOutput(command: Command, pattern: RegExp): Promise<void> {
  return new Promise((resolve) => {
    for (const stream of [command.stdout, command.stderr]) {
      stream.subscribe((output) => {
        if (pattern.test(stripVTControlCharacters(output.toString()))) resolve();
      });
    }
  });
}

function waitForStartup(commands: Command[]): Promise<StartupResult> {
  return new Promise((resolve) => {
    const readyEvents = commands.map((command) => waitForOutput(command, READY_PATTERN));
    void Promise.all(readyEvents).then(() => resolve('ready'));
    for (const command of commands) {
      void waitForOutput(command, PORT_IN_USE_PATTERN).then(() => resolve('port_in_use'));
      command.close.subscribe(() => resolve('exited'));
    }
  });
}

/**
 * Runs processes until one exits, and returns whether all succeeded. When one finds its port in
 * use, they are all stopped, and `prepareProcesses` is called again to select other ports.
 */
export async function runProcesses(
  prepareProcesses: () => Promise<{ definitions: ProcessDefinition[]; onReady: () => void }>,
): Promise<boolean> {
  const { definitions, onReady } = await prepareProcesses();
  const { commands, result } = concurrently(definitions, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
    padPrefix: true,
  });
  const isSuccess = result.then(
    () => true,
    () => false,
  );

  const startupResult = await waitForStartup(commands);
  if (startupResult === 'ready') onReady();
  if (startupResult !== 'port_in_use') return isSuccess;

  for (const command of commands) command.kill();
  await isSuccess;
  console.log('\nAnother program took a port during start-up. Selecting other ports.\n');
  return runProcesses(prepareProcesses);
}
