export default {
  panel: {
    create: 'Create link',
    copy: 'Copy link',
    copied: 'Link copied',
    share: 'Share link',
    shareFailed: 'That couldn’t be shared. You can copy the link instead.',
    revoke: 'Revoke link',
    revokeWarning: 'This link will stop working for everyone who has it, for good.',
    confirmRevoke: 'Revoke',
    keep: 'Keep link',
  },
  revoked: 'Link revoked',
  notSynced: 'This hasn’t reached your account yet. Check Sync in Settings, then try again.',
  addToLibrary: 'Add to my library',
  openInLibrary: 'Open in my library',
  seeReviews: 'See ratings and reviews',
  progressOf: '{{current}} of {{total}}',
  progressLabel: 'Reading progress',
  notShared: {
    title: 'No longer shared',
    message:
      'This link was turned off, or it isn’t quite right. Ask whoever sent it for a new one.',
  },
  book: {
    title: 'Share this book',
    explanation:
      'Anyone with the link sees the cover, title, authors, status and progress. Your notes, custom fields and annotations are never shown.',
    screenTitle: 'Shared book',
  },
  card: {
    title: 'Share as a link',
    explanation:
      'Anyone with the link sees this card and which book it is from. Deleting the annotation revokes the link.',
    linkTitle: 'A card from {{title}}',
    update: 'Update the link with this design',
    updated: 'The link now shows this design',
    screenTitle: 'Shared card',
  },
  links: {
    title: 'Active links',
    introduction: 'Anyone who has one of these links can open it, until you revoke it.',
    emptyTitle: 'Nothing is shared',
    emptyMessage: 'Links that you create for books, cards, polls and clubs are listed here.',
    openLibrary: 'Choose a book to share',
    kinds: {
      profile: 'Profile link',
      book: 'Book link',
      card: 'Card link',
      poll: 'Poll link',
      invite: 'Club invite',
    },
  },
} as const;
