import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table cities (
      id integer primary key,
      country text not null,
      name_en text not null,
      name_fr text not null,
      lat double precision not null,
      lng double precision not null,
      time_zone text not null
    );
    create index on cities (lat, lng) include (id);

    create table city_imports (checksum text primary key);
  `.execute(database);
}
