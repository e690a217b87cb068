import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import getPort, { portNumbers } from 'get-port';

export const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

// Container, virtual machine and VPN interfaces, which a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

interface Ports {
  api: number;
  metro: number;
  preview: number;
}

/** Each server takes its usual port, or the next free one. */
export async function selectPorts(): Promise<Ports> {
  const selectPort = (port: number) => getPort({ port: portNumbers(port, port + 100) });
  return {
    api: await selectPort(Number(process.env.PORT || 3000)),
    metro: await selectPort(8081),
    preview: await selectPort(8082),
  };
}

/** Returns the loopback address when the computer is on no network. */
export function getNetworkAddress(): string {
  const networkAddress = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return networkAddress?.address ?? '127.0.0.1';
}

/** The key persists so that signed media URLs and upload tokens stay valid after a restart. */
async function loadSecretKey(): Promise<string> {
  const filePath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!existsSync(filePath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(filePath, 'utf8');
}

/** The variables of the development API and worker. */
export async function createServerEnvironment(
  apiUrl: string,
  ports: Ports,
): Promise<NodeJS.ProcessEnv> {
  return {
    ...process.env,
    HOST: process.env.HOST || '0.0.0.0',
    PORT: String(ports.api),
    PUBLIC_URL: apiUrl,
    PREVIEW_ORIGINS: `http://localhost:${ports.preview},http://127.0.0.1:${ports.preview}`,
    SECRET_KEY: process.env.SECRET_KEY || (await loadSecretKey()),
    SUPPORT_EMAIL: process.env.SUPPORT_EMAIL || 'support@lucarne.example',
  };
}

export function createExpoEnvironment(apiUrl: string): Record<string, string> {
  return {
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname,
    // Without these three, Expo contacts its API and downloads DevTools when it starts.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
}
