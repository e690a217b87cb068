export const club = {
  title: 'Club',
  edit: 'Edit club profile',
  about: 'About',
  responseRate: {
    label: 'Response rate',
    value: '{{percentage}}%',
    hint: 'Applicants who got a yes or a no over the last 12 months.',
  },
  incomplete: {
    title: 'Complete your club profile',
    message: 'Players see it on each opportunity, before they decide to apply.',
    action: 'Complete the profile',
  },
  opportunities: {
    title: 'Open opportunities',
    empty: 'This club has no open opportunities at the moment.',
    ownerHint: 'Publish a trial to receive applications.',
    showMore: 'Show more',
  },
  editor: {
    title: 'Club profile',
    name: 'Club name',
    kind: 'Type',
    level: 'Level',
    description: 'Description',
    descriptionHint: 'Your league, teams and facilities, and the players you have developed.',
    addLogo: 'Add a logo',
    changeLogo: 'Change logo',
    removeLogo: 'Remove logo',
    logoError: 'This image could not be opened. Choose another one.',
    saved: 'Club profile saved',
  },
};
