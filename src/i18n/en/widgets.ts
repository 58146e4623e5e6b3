// ios/PacemarkWidgets repeats the three messages, because iOS draws widgets without JavaScript.
export default {
  title: 'Widgets',
  signedOut: { title: 'You’re signed out', message: 'Open Pacemark to sign in.' },
  noDates: { title: 'Nothing coming up', message: 'Plan a book to see its dates here.' },
  noQuotes: { title: 'No quotes yet', message: 'Save a line you love and it appears here.' },
  previewLabel: 'Preview of the {{name}} widget',
  names: { upcoming: 'Coming up', quote: 'Quotes' },
  source: {
    title: 'Quotes to show',
    all: 'All quotes',
    favorites: 'Favourites only',
    book: 'One book',
    bookHint: 'Choose a book with quotes',
    count_one: '{{count, number}} quote',
    count_other: '{{count, number}} quotes',
    bookCount: '{{title}} · {{quotes}}',
  },
  rotation: {
    title: 'New quote every',
    every15: '15 min',
    every60: '1 hour',
    every360: '6 hours',
    every1440: 'Day',
  },
  help: {
    title: 'Add a widget',
    message: 'Touch and hold your home screen, choose to add a widget, then find Pacemark.',
  },
} as const;
