import type { TestProject } from 'vitest/node';

import { loadEnvironmentFile } from '../src/startup';
import { createMigratedDatabase } from './databases';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
  loadEnvironmentFile();
  const template = await createMigratedDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
