export const auth = {
  welcome: {
    tagline: 'Show your highlights to clubs and scouts. Trials here are always free.',
    signUp: 'Create an account',
    signIn: 'Sign in',
    sessionExpired: 'Your session has ended. Sign in again to continue.',
    signInFailed: 'Sign-in could not be completed. Sign in again.',
  },
  rolePicker: {
    title: 'Your account',
    roleLabel: 'Who are you in football?',
    roleRequired: 'Choose your role.',
    permanentRole: 'Your role is permanent. Changing it means deleting your account.',
    roleDescriptions: {
      player: 'Show your profile and highlights, and apply to trials.',
      scout: 'Search for players, watch their videos and keep shortlists.',
      club: 'Present your club or academy, publish trials and answer applicants.',
      agent: 'Spot emerging talent and connect with professionals.',
    },
    name: 'Full name',
    clubName: 'Club or academy name',
  },
  signOut: 'Sign out',
  unsentWork: {
    title: 'Sign out and lose unsent work?',
    message:
      'Some profile edits, videos, messages or notes have not been sent yet. Signing out removes them from Lucarne on this phone.',
    confirm: 'Sign out anyway',
  },
};
