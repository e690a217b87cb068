// `npm run admin` runs the build. In a checkout that has development data and no production
// settings, it runs the source on that data instead.
import { existsSync } from 'node:fs';

import dotenv from 'dotenv';

const DEVELOPMENT_SETTINGS_PATH = '.data/admin.env';

dotenv.config({ quiet: true });
if (process.env.PUBLIC_URL || !existsSync(DEVELOPMENT_SETTINGS_PATH)) {
  await import(new URL('apps/server/dist/admin.js', import.meta.url));
} else {
  dotenv.config({ path: DEVELOPMENT_SETTINGS_PATH, quiet: true });
  await import('tsx');
  await import('./apps/server/src/admin.ts');
}
