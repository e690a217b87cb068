export const cv = {
  title: 'CV preview',
  documentTitle: 'Football CV',
  language: 'CV language',
  export: 'Export PDF',
  videos: 'Highlights',
  scanCode: 'Scan to see the profile',
  years: 'Years',
  club: 'Club',
  total: 'Total',
  updatedOn: 'Updated on {{date}}',
  notVisible: 'The QR code and the links of this CV will not open until your profile is visible.',
  linkUnconfirmed:
    'Your share link could not be checked, so this CV’s QR code opens only in the Lucarne app. Export it again online for a code that anyone can open.',
  photoError: 'The photo could not be loaded. Check your connection and try again.',
  exportError: 'The PDF could not be created. Check that the phone has free space and try again.',
};
