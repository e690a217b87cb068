export const search = {
  noMatch: {
    title: 'No players match',
    message: 'Remove a filter or check the spelling of the name to see more players.',
    radiusMessage: 'Nobody within {{radiusKm}}\u00a0km matches this search. Try further away.',
    clear: 'Clear the search',
  },
  noPlayers: {
    title: 'No players yet',
    message: 'Players appear here as soon as they publish their profile.',
    refresh: 'Refresh',
  },
};
