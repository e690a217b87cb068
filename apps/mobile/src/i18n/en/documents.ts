export const documents = {
  columns: {
    name: 'Name',
    birthYear: 'Born',
    foot: 'Foot',
    club: 'Club',
    time: 'Time',
    notes: 'Notes',
  },
  privateFooter: 'Private: contains your notes. Exported on {{date}}',
};
