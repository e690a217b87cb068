import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import sirv from 'sirv';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../dev/preview', import.meta.url));
const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const BUNDLE_PATH = '/_expo/static/js/web';

// Metro inlines EXPO_PUBLIC_API_URL, but each test's API has its own port. One export serves them
// all: it contains this value, which is replaced when the bundle is served.
const API_URL_PLACEHOLDER = '__E2E_API_URL__';

export async function exportPreview(): Promise<void> {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  await promisify(execFile)('npx', ['expo', 'export', ...options], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER,
    },
  });
}

async function readBundles(apiUrl: string): Promise<Map<string | undefined, string>> {
  const bundlesByUrl = new Map<string, string>();
  for (const fileName of await readdir(path.join(EXPORT_DIRECTORY, BUNDLE_PATH))) {
    const source = await readFile(path.join(EXPORT_DIRECTORY, BUNDLE_PATH, fileName), 'utf8');
    bundlesByUrl.set(`${BUNDLE_PATH}/${fileName}`, source.replaceAll(API_URL_PLACEHOLDER, apiUrl));
  }
  return bundlesByUrl;
}

/** Serves the exported preview on a free port, as an app whose server is `apiUrl`. */
export async function servePreview(apiUrl: string) {
  const bundlesByUrl = await readBundles(apiUrl);
  const serveFile = sirv(EXPORT_DIRECTORY, { single: true });

  const server = createServer((request, response) => {
    const bundle = bundlesByUrl.get(request.url);
    if (bundle === undefined) return serveFile(request, response);
    response.writeHead(200, { 'content-type': 'text/javascript; charset=utf-8' }).end(bundle);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
