import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const SERVER_BUILD_DIRECTORY = 'apps/server/dist';
const MOBILE_BUNDLE_DIRECTORY = 'apps/mobile/dist/_expo/static/js';
const MAX_BYTECODE_BYTES = 8_500_000;
const TOOLING_PATH_PATTERN = /(^|\/)(dev|e2e|bench|testing)\//;

async function listFiles(directory: string, extension: string): Promise<string[]> {
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith(extension));
  assert.ok(fileNames.length > 0, `${directory} has no ${extension} file`);
  return fileNames.map((name) => path.join(directory, name));
}

async function assertNoToolingSource(buildDirectory: string): Promise<void> {
  for (const mapPath of await listFiles(buildDirectory, '.map')) {
    const { sources } = JSON.parse(await readFile(mapPath, 'utf8')) as { sources: string[] };
    const toolingSources = sources.filter(
      (source) => !source.includes('node_modules') && TOOLING_PATH_PATTERN.test(source),
    );
    assert.deepEqual(toolingSources, [], `${mapPath} lists development sources`);
    console.log(`${mapPath}: ${sources.length} sources, none from development tooling`);
  }
}

await assertNoToolingSource(SERVER_BUILD_DIRECTORY);

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(MOBILE_BUNDLE_DIRECTORY, platform);
  await assertNoToolingSource(bundleDirectory);
  for (const bytecodePath of await listFiles(bundleDirectory, '.hbc')) {
    const { size } = await stat(bytecodePath);
    console.log(`${platform}: ${size} bytes of Hermes bytecode`);
    assert.ok(size <= MAX_BYTECODE_BYTES, `${bytecodePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}
