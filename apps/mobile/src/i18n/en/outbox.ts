export const outbox = {
  status: {
    queued: 'Waiting to be sent',
    sending: 'Sending…',
    failed: 'Not sent yet',
    refused: 'Not sent',
    conflict: 'Changed on another phone',
  },
  willRetry: 'Saved on this phone. Lucarne keeps trying.',
  discard: 'Discard',
  discardConfirm: 'Discard for good',
  discardTitle: 'Discard this?',
  discardMessage: 'Lucarne will stop trying to send it, and remove it from this phone.',
  unsentCount_one: '{{count}} item not sent',
  unsentCount_other: '{{count}} items not sent',
  refusedTitle: 'Couldn’t be sent',
  review: 'Review',
  labels: {
    message: 'Message: “{{text}}”',
    note: 'Note: “{{text}}”',
    upload: 'Video “{{name}}”',
    videoDetails: 'Details of “{{name}}”',
    videoOrder: 'New order of your videos',
    deletion: 'Deletion of “{{name}}”',
    shortlist: 'Shortlist “{{name}}”',
    playerSaved: 'Saving {{name}} to a shortlist',
    playerRemoved: 'Removal of {{name}}',
  },
  otherAccount: {
    title: 'Another account has unsent work',
    message_one:
      'This phone holds {{count}} item that the previous account has not sent. Sign in to that account to send it, or erase it to continue.',
    message_other:
      'This phone holds {{count}} items that the previous account has not sent. Sign in to that account to send them, or erase them to continue.',
    keep: 'Use the previous account',
    erase: 'Erase and continue',
  },
};
