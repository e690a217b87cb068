import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect, it, onTestFinished, vi } from 'vitest';

import { runProcesses } from './processes';

/** A server that prints what the API prints once it listens, and then exits. */
function createServerDefinition(port: number) {
  const script = `const server = net.createServer().listen(${port}, '127.0.0.1', () => { console.log('Server', 'listening at'); server.close(); })`;
  return { command: `node --eval "${script}"` };
}

it('starts again on another port when the first is taken during start-up', async () => {
  const otherProgram = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void otherProgram.close());
  await once(otherProgram, 'listening');
  const selectPort = vi
    .fn(() => 0)
    .mockReturnValueOnce((otherProgram.address() as AddressInfo).port);
  const readyPorts: number[] = [];

  await runProcesses(() => {
    const port = selectPort();
    const onReady = () => readyPorts.push(port);
    return Promise.resolve({ definitions: [createServerDefinition(port)], onReady });
  });

  expect(readyPorts).toEqual([0]);
});

it('never reports readiness when one process exits during start-up', async () => {
  const onReady = vi.fn();
  const definitions = [createServerDefinition(0), { command: 'exit 1' }];

  await runProcesses(() => Promise.resolve({ definitions, onReady }));

  expect(onReady).not.toHaveBeenCalled();
});
