export default {
  title: 'Book roulette',
  count_one: '{{count, number}} book in the draw',
  count_other: '{{count, number}} books in the draw',
  prompt: 'What’s next?',
  hint: 'Tap or flick the covers to spin.',
  spinning: 'Shuffling your shelf…',
  picked: 'Your next read',
  spin: 'Spin',
  spinAgain: 'Spin again',
  open: 'Open book',
  plan: 'Plan this book',
  length: {
    short: 'Under {{short}} pages',
    medium: '{{short}}–{{medium}}',
    long: 'Over {{medium}}',
  },
  empty: {
    title: 'Nothing to pick yet',
    message: 'Add a few books you want to read, and let chance choose between them.',
    action: 'Add a book',
  },
  noMatch: {
    title: 'No book fits',
    message: 'Nothing on your want list matches these filters.',
    action: 'Clear filters',
  },
} as const;
