export const verification = {
  label: { verified: 'Verified', unverified: 'Not verified' },
};
