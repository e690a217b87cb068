import { prepareTemplateDatabase } from '../support/global-setup';
import { exportBundle, PLATFORMS } from './bundles';

export default async function setUpRun() {
  if (!process.env.E2E_REUSE_EXPORT) {
    for (const platform of PLATFORMS) await exportBundle(platform);
  }
  return prepareTemplateDatabase();
}
