import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { parseCities } from '@lucarne/geo';
import { sql } from 'kysely';

import type { Database } from './client';

const CITY_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@lucarne/geo/data/cities/FR.tsv'),
);

export async function readCityFiles(): Promise<string[]> {
  const fileNames = (await readdir(CITY_DIRECTORY)).sort();
  return Promise.all(fileNames.map((name) => readFile(path.join(CITY_DIRECTORY, name), 'utf8')));
}

async function upsertCities(database: Database, cityFile: string): Promise<void> {
  await sql`
    insert into cities (id, country, name_en, name_fr, lat, lng, time_zone)
    select id, country, name, coalesce("frenchName", name), lat, lng, "timeZone"
    from json_to_recordset(${JSON.stringify(parseCities(cityFile))}) as city (
      id integer, country text, name text, "frenchName" text,
      lat double precision, lng double precision, "timeZone" text
    )
    on conflict (id) do update set
      country = excluded.country, name_en = excluded.name_en, name_fr = excluded.name_fr,
      lat = excluded.lat, lng = excluded.lng, time_zone = excluded.time_zone
  `.execute(database);
}

/** Imports each version of the bundled list once. No row is deleted, since accounts refer to them. */
export async function importCities(database: Database): Promise<void> {
  const cityFiles = await readCityFiles();
  const checksum = createHash('sha256').update(cityFiles.join('')).digest('hex');

  await database.transaction().execute(async (transaction) => {
    const newImport = await transaction
      .insertInto('cityImports')
      .values({ checksum })
      .onConflict((conflict) => conflict.doNothing())
      .returning('checksum')
      .executeTakeFirst();
    if (newImport === undefined) return;

    for (const cityFile of cityFiles) await upsertCities(transaction, cityFile);
    await sql`analyze cities`.execute(transaction);
  });
}
