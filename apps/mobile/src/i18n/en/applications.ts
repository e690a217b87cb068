import { football } from './football';

export const applications = {
  detailTitle: 'Application',
  browse: 'Find a trial',
  empty: {
    title: 'No applications yet',
    message: 'Apply to a trial, then follow the club’s answer here.',
  },
  statuses: {
    ...football.applicationStatuses,
    called_back: 'Called back',
    not_retained: 'Not retained',
    removed: 'Opportunity removed',
    cancelled: 'Event cancelled',
    closed_undecided: 'Closed without a decision',
    ended: 'Event over',
    ended_undecided: 'Over, without an answer',
    club_unavailable: 'Club unavailable',
  },
  explanations: {
    submitted: 'The club has your application. You’ll be notified when it answers.',
    in_review: 'The club is looking at your profile and your highlights.',
    shortlisted: 'You’re on the club’s shortlist. The final decision is still to come.',
    accepted: 'The club wants to see you. Taking part is free: never pay anyone.',
    rejected: 'The club didn’t select you this time. Other clubs are looking for players.',
    withdrawn: 'You withdrew this application, and can’t apply to this opportunity again.',
    called_back: 'The club wants to see you again. It stays free: never pay anyone.',
    not_retained: 'The club isn’t going further this time. Other clubs are looking for players.',
    removed: 'Lucarne removed this opportunity. Don’t travel, and don’t pay anyone.',
    cancelled: 'This event won’t take place. Don’t travel to the venue.',
    closed_undecided:
      'Applications have closed and the club hasn’t answered yours. You’ll be notified if it does.',
    club_unavailable:
      'This club can no longer be reached on Lucarne. Don’t travel, and don’t pay anyone in its name.',
    ended: 'This event has taken place. You’ll be notified if the club follows up.',
    ended_undecided:
      'This event has taken place, and the club didn’t invite you. Other clubs are looking for players.',
  },
  seenByClub: 'Seen by the club',
  cancellationReason: 'Reason: {{reason}}',
  viewOpportunity: 'View the opportunity',
  history: 'History',
  changes: {
    title: 'Changed by the club',
    oldValue: 'Before: {{value}}',
    noValue: 'Not set',
    pinMoved: 'Moved on the map',
  },
  clubNote: 'Note from the club',
  ownMessage: 'Your message',
  attendance: {
    title: 'Will you be there?',
    hint: 'If you can’t go, your place is freed for another player.',
    pending: 'To confirm',
    confirmed: 'Attending',
    declined: 'Not attending',
    answers: { confirmed: 'I’ll be there', declined: 'I can’t go' },
  },
  withdraw: {
    action: 'Withdraw application',
    title: 'Withdraw your application?',
    message: 'This is final: you won’t be able to apply to this opportunity again.',
    confirm: 'Withdraw',
    cancel: 'Keep it',
    success: 'Application withdrawn',
  },
};
