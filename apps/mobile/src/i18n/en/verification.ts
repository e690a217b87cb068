export const verification = {
  label: { verified: 'Verified', unverified: 'Not verified' },
  claimedOrganisation: 'Says they work for {{organisation}}',
  notChecked: 'Lucarne hasn’t checked who runs this account.',
  directoryFilter: 'Verified only',
  title: 'Verification',
  action: 'Get verified',
  unverifiedTitle: 'Show players who you are',
  verifiedTitle: 'Players know who you are',
  benefits: {
    label: '“Verified” appears beside your name',
    minors: 'See players under 16, and contact those under 18',
    opportunities: '{{verified}} open opportunities instead of {{unverified}}',
    search: 'Search with no daily limit',
  },
  statuses: {
    pending: {
      title: 'Request sent on {{date}}',
      message: 'We are checking your evidence. You will get a notification with the answer.',
    },
    verified: {
      title: 'Verified on {{date}}',
      message: 'Changing the name or the organisation that we checked ends the verification.',
    },
    refused: { title: 'Request refused on {{date}}', message: 'You can send a new request.' },
    revoked: {
      title: 'Verification withdrawn on {{date}}',
      message: 'You can send a new request.',
    },
    renamed: {
      title: 'Name or organisation changed on {{date}}',
      message: 'Send a new request so that we can check it.',
    },
  },
  email: {
    title: 'First, confirm your email',
    introduction: 'We will send a link to this address. Your evidence comes next.',
    instructions: 'Open the link that we sent to this address. Check your spam folder too.',
    send: 'Send the link',
    resend: 'Send it again',
    sent: 'Link sent',
    check: 'I have confirmed it',
    notConfirmed: 'Not confirmed yet. Open the link, then press its button.',
  },
  fields: {
    licenceNumber: 'Federation or licence number',
    webPage: 'Official web page',
    confirmationMethod: 'How can we confirm it?',
  },
  form: {
    title: 'Your evidence',
    club: {
      description:
        'We check that you represent the club named on your page. It is free, and players never see what you send.',
      webPageHint: 'The club’s site, or its page on the federation’s site.',
    },
    person: {
      description:
        'We check the name and the organisation on your profile. It is free, and players never see what you send.',
      webPageHint: 'A club, agency or federation page that names you.',
    },
    confirmationMethodHint:
      'For example, who we can call or write to through official contact details.',
    submit: 'Send the request',
  },
  editRequest: 'Edit the request',
  rename: {
    verified: {
      title: 'End your verification?',
      message:
        'We checked the current name and organisation. With this change you are shown as “Not verified”, with the same limits, until we approve a new request.',
    },
    pending: {
      title: 'Cancel your verification request?',
      message:
        'Your request is for the current name and organisation. After this change, send a new one.',
    },
    confirm: 'Save anyway',
  },
  hints: {
    search: 'Only verified clubs and scouts see under-16s.',
    contacts: 'Contacts under 18 appear once you are verified.',
    applicants: 'Applicants under 16 appear once you are verified.',
  },
  clubNotice: 'Players under 16 can’t apply to you until your club is verified.',
  childProfile: 'Under 16, only verified clubs and scouts can find you.',
  linkOnly:
    'You see this profile through its link. Only verified clubs and scouts can save or contact a player under 16.',
  refusals: {
    profile_incomplete: {
      message: 'Save your profile before you connect.',
      action: 'Complete my profile',
    },
    guardian_consent_required: {
      message: 'Under 16, you need a parent’s or guardian’s consent to connect.',
      action: 'Add consent',
    },
    verification_required: {
      message: 'Only verified clubs and scouts can contact a player under 18.',
      action: 'Get verified',
    },
    professional_not_verified: {
      message: 'Under 18, you can connect only with verified clubs and scouts.',
      action: 'See who is verified',
    },
  },
  birthDate: {
    title: 'Are you {{age}} years old?',
    message:
      'You entered {{date}}. Your age decides who can see and contact you, so once it is saved, only support can make it earlier.',
    confirm: 'Yes, save',
    cancel: 'Change the date',
    contactSupport: 'Contact support',
  },
};
