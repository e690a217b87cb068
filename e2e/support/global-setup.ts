import { createMigratedDatabase } from '@lucarne/server/testing/databases';

import { exportPreview } from './preview';

/** Migrates the database that each test clones, and returns the function that drops it. */
export async function prepareTemplateDatabase() {
  const template = await createMigratedDatabase();
  process.env.E2E_TEMPLATE_DATABASE = template.name;
  return template.drop;
}

export default async function setUpRun() {
  if (!process.env.E2E_REUSE_EXPORT) await exportPreview();
  return prepareTemplateDatabase();
}
