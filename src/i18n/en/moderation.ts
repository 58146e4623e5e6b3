export default {
  title: {
    review: 'Report this review',
    profile: 'Report this reader',
    catalogBook: 'Report this catalog entry',
    club: 'Report this club',
    poll: 'Report this poll',
  },
  introduction: 'Only our moderators see your report. Nobody else is told who sent it.',
  reasons: {
    spam: 'Spam or advertising',
    abuse: 'Harassment or hate',
    inappropriate: 'Offensive or explicit',
    incorrect: 'Wrong or misleading',
    other: 'Something else',
  },
  reasonRequired: 'Choose a reason.',
  details: 'Anything to add? (optional)',
  send: 'Send report',
  sent: 'Thank you. A moderator will take a look.',
} as const;
