import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));
const OUTPUT_DIRECTORY = fileURLToPath(new URL('dist', import.meta.url));
// Metro inlines this value. It is replaced when a test loads the bundle.
const API_URL_PLACEHOLDER = 'https://api.lucarne.example';

/** Runs Expo's command line in the app's directory, and returns its standard output. */
export async function runExpo(commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER,
    },
  });
  return stdout;
}

/** The bundle's assets are beside it. */
export function getBundlePath(platform: Platform): string {
  return path.join(OUTPUT_DIRECTORY, platform, 'main.jsbundle');
}

/** The command that a native release build runs, without minification so that errors are readable. */
export async function exportBundle(platform: Platform): Promise<void> {
  const bundlePath = getBundlePath(platform);
  await runExpo([
    ...['export:embed', '--platform', platform, '--entry-file', 'index.ts'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--assets-dest', path.dirname(bundlePath)],
  ]);
}

export async function readBundle(platform: Platform, apiUrl: string): Promise<string> {
  return (await readFile(getBundlePath(platform), 'utf8')).replaceAll(API_URL_PLACEHOLDER, apiUrl);
}
