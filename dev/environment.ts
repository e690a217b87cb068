import { networkInterfaces } from 'node:os';

import getPort, { clearLockedPorts, portNumbers } from 'get-port';

// Container, virtual machine and VPN interfaces, which a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

export interface Ports {
  api: number;
  metro: number;
  preview: number;
}

/** Each server takes its usual port, or the next free one. */
export async function selectPorts(): Promise<Ports> {
  clearLockedPorts();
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

/** The variables of the development API and worker. */
export function createServerEnvironment(
  settings: NodeJS.ProcessEnv,
  ports: Ports,
): NodeJS.ProcessEnv {
  return {
    ...settings,
    HOST: settings.HOST || '0.0.0.0',
    PORT: String(ports.api),
    PUBLIC_URL: `http://127.0.0.1:${ports.api}`,
    PREVIEW_ORIGINS: `http://localhost:${ports.preview},http://127.0.0.1:${ports.preview}`,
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
