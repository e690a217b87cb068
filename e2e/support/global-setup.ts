import { createMigratedDatabase } from '@lucarne/server/testing/databases';

import { exportPreview } from './preview';

/** Exports the preview and migrates the template database that each test process clones. */
export default async function setUpRun() {
  if (!process.env.E2E_REUSE_EXPORT) await exportPreview();

  const template = await createMigratedDatabase();
  process.env.E2E_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
