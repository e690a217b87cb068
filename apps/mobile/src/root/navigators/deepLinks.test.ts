import { createPlayerDeepLink, createSharedProfileDeepLink } from '@lucarne/contracts';

import { parseDeepLink } from './deepLinks';

const PREFIXES = ['lucarne://'];

it('parses the link of a player', () => {
  expect(parseDeepLink(createPlayerDeepLink('3f2a-9c'), PREFIXES)).toEqual({
    name: 'PlayerDetail',
    params: { profileId: '3f2a-9c' },
  });
});

it.each(['', '/', '?utm_source=chat'])('parses a share link with the suffix "%s"', (suffix) => {
  expect(parseDeepLink(createSharedProfileDeepLink('aB_9-z') + suffix, PREFIXES)).toEqual({
    name: 'SharedProfile',
    params: { shareToken: 'aB_9-z' },
  });
});

it.each([
  'lucarne://auth/callback?code=1',
  'lucarne://players/',
  'lucarne://players/../account',
  'lucarne://p/a%2Fb',
  'other://players/1',
])('returns null for %s', (url) => {
  expect(parseDeepLink(url, PREFIXES)).toBeNull();
});
