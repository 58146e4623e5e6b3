export default {
  title: 'Export and backup',
  heading: 'Your books are yours',
  message: 'Take them with you at any time. Both files are made on your phone.',
  failed: 'The file couldn’t be shared. Free some space on your phone and try again.',
  csv: {
    title: 'Library as a spreadsheet',
    description:
      'A CSV file in the Goodreads format, which most reading apps accept. It has your books, dates, ratings, reviews and notes.',
    action: 'Export CSV',
    empty: 'Add a book first, and it can be exported here.',
  },
  backup: {
    title: 'Full backup',
    description:
      'Every book, plan, progress log, annotation, alert and setting. Photos and recordings aren’t in the file; they stay with your account.',
    action: 'Save a backup',
    restore: 'Restore a backup',
  },
  restore: {
    file: 'Backup of {{date}}',
    heading: 'Ready to restore',
    nothingNew: 'You already have it all',
    message: 'Only what’s missing is added. Nothing in your library is replaced.',
    nothingNewMessage: 'Everything in this backup is in your library.',
    privacy: 'Restored books are private, and their old share links stay off.',
    omittedMedia_one:
      '{{count, number}} photo or recording stays with the account that made this backup.',
    omittedMedia_other:
      '{{count, number}} photos and recordings stay with the account that made this backup.',
    existingBooks: 'Books you already have',
    types: {
      book: 'Books',
      plan: 'Plans',
      log: 'Progress logs',
      annotation: 'Annotations',
      alertOverride: 'Alerts',
      profile: 'Settings',
    },
    submit: 'Restore',
    done: 'Backup restored',
    partlyDone: 'Backup partly restored',
  },
} as const;
