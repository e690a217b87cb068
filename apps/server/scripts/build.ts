import { cp, rm } from 'node:fs/promises';

import { build } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

await build({
  entryPoints: ['src/server.ts', 'src/worker.ts', 'src/admin.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspace packages export TypeScript source, so they are the only dependencies bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@lucarne/')),
});

await cp('src/views', `${OUTPUT_DIRECTORY}/views`, { recursive: true });
