export const share = {
  title: 'Share profile',
  qrCode: 'QR code of the profile link',
  description:
    'A coach or a scout scans this code to see your profile and videos, without the app.',
  send: 'Send the link',
  message: '{{name}}’s football profile on Lucarne',
  copy: 'Copy the link',
  copied: 'Link copied',
  notVisible: 'For now, your link shows “Profile unavailable”.',
  replace: {
    action: 'Replace the link',
    description: 'If it has reached someone who should not have it.',
    title: 'Replace your link?',
    message:
      'The links and QR codes you have already sent will stop working, including those in your CVs. This cannot be undone.',
    confirm: 'Replace',
    done: 'Link replaced. Export your CV again to include the new one.',
  },
};
