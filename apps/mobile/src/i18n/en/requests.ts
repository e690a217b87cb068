export const requests = {
  errors: {
    offline: 'You’re offline. Reconnect, then try again.',
    timeout: 'Lucarne is taking too long to answer. Try again.',
    network: 'Can’t reach Lucarne. Check your connection and try again.',
    cancelled: 'The connection was interrupted. Try again.',
    response: 'Lucarne is unavailable right now. Try again in a moment.',
    unexpected: 'Something went wrong. Try again.',
  },
  notCached: {
    title: 'Not saved on this phone yet',
    message: 'You’re offline. Reconnect to see this screen.',
  },
  staleData: 'Couldn’t refresh. Showing what is saved on this phone.',
  unavailable: 'Not available',
  goBack: 'Go back',
};
