export default {
  state: {
    upcoming: 'Planned',
    onTrack: 'On track',
    ahead: 'Ahead',
    behind: 'Behind',
    overdue: 'Date passed',
    complete: 'All read',
  },
  errors: {
    invalidTotal: 'Enter a whole number from 1 to 100,000',
    invalidStartValue: 'The starting point must be inside the book',
    invalidPace: 'Enter a whole number of 1 or more',
    complete: 'You’ve reached the end of this book, so there’s nothing left to plan',
    noReadingDays: 'No reading days left — change the date or exclusions',
    tooLong: 'A plan can last up to 5 years — choose an earlier date or a faster pace',
  },
} as const;
