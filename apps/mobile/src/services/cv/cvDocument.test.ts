import type { PlayerDetail } from '@lucarne/contracts';

import {
  createTestCareerEntry,
  createTestPlayer,
  createTestVideo,
} from '../../../testing/fixtures/player';
import { renderTestDocument } from '../../../testing/renderTestDocument';
import { createCvDocument } from './cvDocument';

const MARKUP = '</title><img src="x" onerror="alert(1)"> & co';
const ESCAPED_MARKUP =
  '&lt;/title&gt;&lt;img src=&quot;x&quot; onerror=&quot;alert(1)&quot;&gt; &amp; co';

async function createDocument(overrides: Partial<PlayerDetail>, shareUrl: string | null = null) {
  const cv = { player: createTestPlayer(overrides), language: 'en', shareUrl } as const;
  return renderTestDocument(await createCvDocument(cv, null));
}

it.each<[string, Partial<PlayerDetail>]>([
  ['name', { displayName: MARKUP }],
  ['city', { city: MARKUP }],
  ['objectives', { objectives: MARKUP }],
  ['club name', { careerEntries: [createTestCareerEntry({ clubName: MARKUP })] }],
  ['career notes', { careerEntries: [createTestCareerEntry({ notes: MARKUP })] }],
  ['video title', { videos: [createTestVideo({ title: MARKUP })] }],
  ['video description', { videos: [createTestVideo({ description: MARKUP })] }],
])('shows markup in the %s as text', async (_field, overrides) => {
  const document = await createDocument(overrides);

  expect(document).toContain(ESCAPED_MARKUP);
  expect(document).not.toContain('<img src="x"');
});

it('isolates a right-to-left club name from the text around it', async () => {
  const careerEntries = [createTestCareerEntry({ clubName: 'الوداد (U17)', toYear: 2024 })];

  expect(await createDocument({ careerEntries })).toContain('<bdi>الوداد (U17)</bdi>');
});

it('links a video to its anchor on the share page', async () => {
  const videos = [createTestVideo({ id: '42' })];

  const document = await createDocument({ videos }, 'https://lucarne.test/p/token');

  expect(document).toContain('href="https://lucarne.test/p/token#video-42"');
});

it('has only deep links when there is no share link', async () => {
  const document = await createDocument({ id: '7', videos: [createTestVideo()] });

  expect(new Set(document.match(/href="[^"]*"/g))).toEqual(new Set(['href="lucarne://players/7"']));
});

it('has a column only for the statistics that are reported', async () => {
  const document = await createDocument({
    careerEntries: [createTestCareerEntry({ goalCount: 0 })],
  });

  expect(document).toContain('Goals');
  expect(document).not.toContain('Assists');
});
