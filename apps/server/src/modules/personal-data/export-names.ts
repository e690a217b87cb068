import type { Language } from '@lucarne/contracts';

import { selectNameableUsers } from '../../access/related-users';
import { selectPublicName } from '../../access/user-summary';
import type { UserViewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import { getCityNameColumn } from '../../database/city-names';
import { matchesAnyId } from '../../database/filters';

type ExportRecord = Record<string, unknown>;

/** The rows that an ID field refers to. `name` is written to the record under `nameField`. */
interface Reference {
  idField: string;
  nameField: string;
  listNames: (ids: never[]) => Promise<{ id: unknown; name: string }[]>;
}

function listReferences(context: AppContext, viewer: UserViewer, language: Language): Reference[] {
  const { database } = context;
  const users = selectNameableUsers(context, viewer).select(selectPublicName().as('name'));
  const listUserNames = (ids: string[]) =>
    users.select('users.id').where(matchesAnyId('users.id', ids)).execute();
  const listPlayerNames = (ids: string[]) =>
    users.select('playerProfiles.id').where(matchesAnyId('playerProfiles.id', ids)).execute();
  const listClubNames = (ids: string[]) =>
    users
      .innerJoin('opportunities', 'opportunities.clubId', 'clubs.id')
      .select('opportunities.id')
      .where(matchesAnyId('opportunities.id', ids))
      .execute();
  const listTitles = (ids: string[]) =>
    database
      .selectFrom('opportunities')
      .select(['id', 'title as name'])
      .where(matchesAnyId('id', ids))
      .execute();
  const listCityNames = (ids: number[]) =>
    database
      .selectFrom('cities')
      .select(['id', `${getCityNameColumn(language)} as name`])
      .where('id', 'in', ids)
      .execute();

  return [
    { idField: 'cityId', nameField: 'cityName', listNames: listCityNames },
    { idField: 'opportunityId', nameField: 'opportunityTitle', listNames: listTitles },
    { idField: 'opportunityId', nameField: 'clubName', listNames: listClubNames },
    { idField: 'playerProfileId', nameField: 'playerName', listNames: listPlayerNames },
    { idField: 'fromUserId', nameField: 'fromUserName', listNames: listUserNames },
    { idField: 'toUserId', nameField: 'toUserName', listNames: listUserNames },
    { idField: 'senderId', nameField: 'senderName', listNames: listUserNames },
    { idField: 'recipientId', nameField: 'recipientName', listNames: listUserNames },
    { idField: 'blockedUserId', nameField: 'blockedUserName', listNames: listUserNames },
  ];
}

/** Adds the name that each ID stands for, or null where `viewer` may not read it. */
export async function addNames(
  context: AppContext,
  viewer: UserViewer,
  language: Language,
  rows: object[],
): Promise<ExportRecord[]> {
  const records: ExportRecord[] = rows.map((row) => ({ ...row }));
  for (const { idField, nameField, listNames } of listReferences(context, viewer, language)) {
    const ids = [...new Set(records.flatMap((record) => record[idField] ?? []))];
    if (ids.length === 0) continue;
    const names = new Map((await listNames(ids as never[])).map(({ id, name }) => [id, name]));
    for (const record of records) record[nameField] = names.get(record[idField]) ?? null;
  }
  return records;
}
