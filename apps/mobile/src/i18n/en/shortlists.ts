export const shortlists = {
  fallbackTitle: 'Shortlist',
  playerCount_one: '{{count}} player',
  playerCount_other: '{{count}} players',
  name: 'Shortlist name',
  new: 'New shortlist',
  create: 'Create',
  rename: 'Rename',
  empty: {
    title: 'No shortlists yet',
    message: 'Group the players you follow and keep notes on them. Only you can see your lists.',
    action: 'Create a shortlist',
  },
  noPlayers: {
    title: 'No players in this list',
    message: 'Open a player’s profile and tap “Save to shortlist”.',
  },
  findPlayers: 'Find players',
  delete: {
    action: 'Delete shortlist',
    title: 'Delete “{{name}}”?',
    message: 'The list and your notes in it will be deleted for good.',
  },
  remove: {
    title: 'Remove from this shortlist?',
    message: 'Any note you wrote on this player in this list will be deleted too.',
  },
  note: {
    label: 'Note',
    hint: 'Only you can see this note.',
    add: 'Add a note',
    edit: 'Edit note',
  },
  unavailable: {
    title: 'Player unavailable',
    message: 'This profile is hidden or no longer exists.',
  },
  save: {
    action: 'Save to shortlist',
    savedCount_one: 'In {{count}} shortlist',
    savedCount_other: 'In {{count}} shortlists',
    createAndSave: 'Create and save',
    showMore: 'Show more lists',
    success: 'Saved to “{{name}}”.',
  },
};
