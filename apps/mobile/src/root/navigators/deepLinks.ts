import type { StackParamList } from '@/navigation/routes';

export type DeepLinkRoute =
  | { name: 'OpportunityDetail'; params: StackParamList['OpportunityDetail'] }
  | { name: 'PlayerDetail'; params: StackParamList['PlayerDetail'] }
  | { name: 'SharedProfile'; params: StackParamList['SharedProfile'] };

// The identifier becomes a segment of an API path, so it must not contain `/`, `.` or `%`.
const PATH_PATTERN = /^\/?(opportunities|players|p)\/([\w-]+)\/?(?:[?#]|$)/;

export function parseDeepLink(url: string, prefixes: string[]): DeepLinkRoute | null {
  const prefix = prefixes.find((candidate) => url.startsWith(candidate));
  if (prefix === undefined) return null;

  const [, resource, identifier] = PATH_PATTERN.exec(url.slice(prefix.length)) ?? [];
  if (identifier === undefined) return null;
  if (resource === 'opportunities') {
    return { name: 'OpportunityDetail', params: { opportunityId: identifier } };
  }
  return resource === 'players'
    ? { name: 'PlayerDetail', params: { profileId: identifier } }
    : { name: 'SharedProfile', params: { shareToken: identifier } };
}
