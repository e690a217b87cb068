import { randomBytes } from 'node:crypto';

import { escapeIdentifier } from 'pg';
import { pino } from 'pino';

import { runWithConnection } from '../src/database/connect';
import { migrateDatabase } from '../src/database/migrate';
import { StartupError } from '../src/startup';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (!databaseUrl.startsWith('postgres') || !URL.canParse(databaseUrl)) {
    throw new StartupError(
      'Set DATABASE_URL to the address of a PostgreSQL server, such as postgres://user:password@localhost/lucarne.',
    );
  }
  return databaseUrl;
}

/** The URL of another database on the `DATABASE_URL` server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Connects to `postgres`, because the database that `DATABASE_URL` names may not exist yet. */
export function runMaintenanceQuery(query: string, values?: unknown[]) {
  return runWithConnection(getSiblingDatabaseUrl('postgres'), (client) =>
    client.query(query, values),
  );
}

export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `lucarne_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(
    `create database ${name} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return {
    name,
    url: getSiblingDatabaseUrl(name),
    drop: async () => {
      await runMaintenanceQuery(`drop database ${name}`);
    },
  };
}

export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url, pino({ level: 'warn' }));
  return database;
}
