export const safety = {
  menu: 'Report or block',
  warning: {
    title: 'This could be a scam',
    message:
      'Never pay for a trial or a visa. Keep the conversation on Lucarne, and tell someone you trust.',
  },
  report: {
    action: 'Report',
    targets: {
      user: 'Report this account',
      video: 'Report this video',
      opportunity: 'Report this opportunity',
      message: 'Report this message',
      application: 'Report what the club wrote',
      connection: 'Report this conversation',
    },
    reason: 'What is the problem?',
    details: 'What happened',
    confidentiality:
      'They won’t know who reported them. Your conversation with them goes with the report.',
    emergency: 'If a child is in danger right now, call the police first.',
    submit: 'Send report',
    success: 'Report sent. Thank you.',
  },
  reasons: {
    asked_for_money: 'Asked me for money',
    child_safety: 'Child safety',
    harassment: 'Harassment or threats',
    impersonation: 'Pretending to be someone else',
    inappropriate_content: 'Inappropriate content',
    spam: 'Spam',
    other: 'Something else',
  },
  block: {
    action: 'Block this account',
    title: 'Block {{name}}?',
    message:
      'You will no longer see or message each other. They won’t be notified, and you can unblock them in Settings.',
    report: 'Also report this account',
    replaceLink: 'Replace my profile link',
    replaceLinkHint: 'Signed out, they could still open the current one. Your QR codes change too.',
    reportHint: 'Lucarne will review their profile and your conversation.',
    confirm: 'Block',
    confirmWithReport: 'Block and report',
    reportSuccess: 'You blocked and reported {{name}}.',
    reportFailure:
      'You blocked {{name}}, but the report wasn’t sent. Send it from Blocked users, in Settings.',
    success: 'You blocked {{name}}.',
  },
  blockedUsers: {
    title: 'Blocked users',
    blockedOn: 'Blocked on {{date}}',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'To block someone, open the menu at the top of their profile or conversation.',
  },
  unblock: {
    action: 'Unblock',
    confirm: 'Unblock account',
    title: 'Unblock {{name}}?',
    message: 'You will see each other again. To exchange messages, you will need to connect again.',
  },
};
