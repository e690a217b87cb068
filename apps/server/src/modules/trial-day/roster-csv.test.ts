import type { RosterItem } from '@lucarne/contracts';
import { expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createRosterCsv } from './roster-csv';

const server = await setUpTestServer();

const ITEM: RosterItem = {
  id: 'application-1',
  attendanceStatus: 'confirmed',
  arrivalTime: '09:30',
  trialPassCode: 'KXT-BHR',
  isCheckedIn: true,
  bibNumber: 7,
  rating: 4,
  privateNote: 'Quick',
  outcome: 'called_back',
  player: {
    userId: 'user',
    id: 'player-1',
    displayName: 'Émile Ba',
    birthYear: 2010,
    positions: ['ST', 'W'],
  },
};

function createCsvRow(fields: Partial<RosterItem>): string | undefined {
  return createRosterCsv([{ ...ITEM, ...fields }], 'en').split('\r\n')[1];
}

it('writes English with a byte order mark and commas', () => {
  expect(createRosterCsv([ITEM], 'en')).toBe(
    '\ufeffBib,Name,Year of birth,Positions,Arrival time,Pass code,Confirmed,Checked in,Rating,Private note,Result\r\n' +
      '7,Émile Ba,2010,"ST, W",09:30,KXT-BHR,Yes,Yes,4,Quick,Called back\r\n',
  );
});

it('writes French with semicolons', () => {
  expect(createRosterCsv([ITEM], 'fr')).toContain(
    '\r\n7;Émile Ba;2010;"BU, AIL";09:30;KXT-BHR;Oui;Oui;4;Quick;À revoir\r\n',
  );
});

it('writes the mark and the header of an empty roster', () => {
  expect(createRosterCsv([], 'fr')).toMatch(/^\ufeffDossard;Nom;.*Résultat\r\n$/);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+ fast', "'+ fast"],
  ['- weak foot', "'- weak foot"],
  ['@home', "'@home"],
  ['4/5', "'4/5"],
  ['0612345678', "'0612345678"],
  ['2 goals', '2 goals'],
  ['Fast;=1+1', '"Fast;=1+1"'],
  ['Fast, "raw"', '"Fast, ""raw"""'],
  ['Fast\n=1+1', '"Fast\n=1+1"'],
])('keeps the note %j as text', (privateNote, expectedCell) => {
  expect(createCsvRow({ privateNote })).toContain(`,4,${expectedCell},Called back`);
});

it('keeps a name that is a formula as text', () => {
  expect(createCsvRow({ player: { ...ITEM.player, displayName: '=A1' } })).toMatch(/^7,'=A1,/);
});

it('serves a file in the language of the request', async () => {
  const { club, opportunity } = await createTestApplication(server, {
    status: 'accepted',
    player: { displayName: 'Émile Ba' },
  });

  const { headers, body } = await club.client
    .withHeaders({ 'accept-language': 'fr' })
    .get<string>(`/opportunities/${opportunity.id}/roster.csv`);

  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(body).toContain(';Émile Ba;2005;BU;');
});
