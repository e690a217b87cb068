import { normalizeSearchText } from '@lucarne/geo';
import { sql, type Kysely } from 'kysely';

async function addProfileColumns(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type contract_status as enum ('free_agent', 'under_contract', 'on_loan');
    alter table player_profiles
      add contract_status contract_status,
      add contract_end_date date,
      add available_from_date date,
      add relocation_countries text[] not null default '{}';
    alter table career_entries add clean_sheet_count smallint;

    -- normalizeSearchText folds these two letters.
    update users set search_name = translate(search_name, 'ɲƴ', 'ny'),
      club_search_name = translate(club_search_name, 'ɲƴ', 'ny')
    where concat(search_name, club_search_name) ~ '[ɲƴ]';
  `.execute(database);
}

/** The three ordered indexes must contain every column that search reads. */
async function replaceSearchIndexes(database: Kysely<unknown>): Promise<void> {
  const keyColumns = sql`
    updated_at, id, birth_date, level, strong_foot, available, gender_category, height_cm,
    contract_status
  `;
  const otherColumns = sql`
    user_id, search_name, photo_id, nationality, second_nationality, positions,
    guardian_consented_at, contract_end_date, available_from_date, relocation_countries
  `;
  await sql`
    drop index player_search_by_recency, player_search_by_country, player_search_by_city;
    create index player_search_by_recency on player_profiles (${keyColumns})
      include (city_id, country, ${otherColumns}) where visibility = 'public';
    create index player_search_by_country on player_profiles (country, ${keyColumns})
      include (city_id, ${otherColumns}) where visibility = 'public';
    create index player_search_by_city on player_profiles (city_id, ${keyColumns})
      include (country, ${otherColumns}) where visibility = 'public';
    create index player_search_by_relocation on player_profiles
      using gin (relocation_countries, positions);
  `.execute(database);
}

/** Close spellings are looked up among the distinct words, which are far fewer than the players. */
async function createNameWords(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The trigram index of search_name cannot find a shorter word.
    create function list_name_words(search_name text) returns setof text
    language sql immutable as $$
      select word from string_to_table(search_name, ' ') as word where length(word) >= 3
    $$;

    -- Short variants, such as Musa and Moussa, share their consonants but few trigrams.
    create function get_consonants(word text) returns text language sql immutable as $$
      select regexp_replace(translate(word, 'aeiouy', ''), '(.)\\1+', '\\1', 'g')
    $$;

    create index player_search_by_name_word on player_profiles
      using gin (string_to_array(search_name, ' '), positions);

    create table player_name_words (word text primary key);
    insert into player_name_words
    select distinct word from player_profiles, list_name_words(search_name) as word;
    create index on player_name_words using gin (word gin_trgm_ops);
    create index on player_name_words (get_consonants(word));

    create function update_player_name_words() returns trigger language plpgsql as $$
    declare
      old_word text;
    begin
      -- In order, so that two sign-ups with the same new words cannot deadlock.
      insert into player_name_words
      select word from list_name_words(new.search_name) as word order by word
      on conflict do nothing;
      for old_word in select word from list_name_words(old.search_name) as word order by word loop
        delete from player_name_words where word = old_word and not exists (
          select from player_profiles where search_name like '%' || old_word || '%'
            and old_word = any(string_to_array(search_name, ' '))
        );
      end loop;
      return null;
    end $$;

    create trigger update_player_name_words
    after insert or delete or update of search_name on player_profiles
    for each row execute function update_player_name_words();
  `.execute(database);
}

async function indexOrganisations(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table users add organisation_search_name text not null default ''
  `.execute(database);
  const { rows } = await sql<{ id: string; organisation: string }>`
    select user_id as id, organisation from pro_profiles where organisation is not null
  `.execute(database);
  const searchNames = rows.map((row) => normalizeSearchText(row.organisation));
  await sql`
    update users set organisation_search_name = organisations.name
    from unnest(${rows.map((row) => row.id)}::uuid[], ${searchNames}::text[])
      as organisations (user_id, name)
    where users.id = organisations.user_id
  `.execute(database);
  await sql`
    drop index directory_by_name;
    create index directory_by_name on users using gin (
      coalesce(club_search_name, search_name || ' ' || organisation_search_name) gin_trgm_ops
    ) where role <> 'player';
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await addProfileColumns(database);
  await replaceSearchIndexes(database);
  await createNameWords(database);
  await indexOrganisations(database);
}
