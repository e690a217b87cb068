export const navigation = {
  tabs: {
    Profile: 'Profile',
    Opportunities: 'Opportunities',
    Applications: 'Applications',
    PlayerSearch: 'Search',
    Shortlists: 'Shortlists',
    Network: 'Network',
    Club: 'Club',
    ClubOpportunities: 'Opportunities',
    Applicants: 'Applicants',
    Settings: 'Settings',
  },
  notifications: 'Notifications',
};
