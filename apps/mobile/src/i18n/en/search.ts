export const search = {
  videoBadge: 'Video',
  closeMatches: 'No exact match for “{{name}}”. These names are close.',
  noMatch: {
    title: 'No players match',
    message: 'Remove a filter to see more players.',
    nameMessage: 'Check the spelling, or type only the first letters of the name.',
    radiusMessage: 'Nobody within {{radiusKm}}\u00a0km matches this search. Try further away.',
    clear: 'Clear the search',
  },
  noPlayers: {
    title: 'No players yet',
    message: 'Players appear here as soon as they publish their profile.',
    refresh: 'Refresh',
  },
};
