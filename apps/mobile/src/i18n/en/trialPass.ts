export const trialPass = {
  title: 'Trial pass',
  unverifiedHint:
    'Lucarne has not checked this club. Ask it through its official website before you travel.',
  player: 'Player',
  arrivalTime: 'Arrive at',
  venue: 'Venue',
  requirements: 'Requirements',
  contact: 'Contact',
  code: 'Pass code',
  qrCode: 'QR code of the pass',
  scanHint: 'A parent can scan this to check the pass, without the app.',
  terms: 'Free of charge: never pay anyone. This is not a visa document.',
  share: 'Send the link',
  shareMessage: 'Check my trial pass ({{code}}):',
  footer: 'Valid only while this page says so:',
  announcements: 'Messages from the club',
};
