export default {
  you: {
    caption: 'Your reading',
    editProfile: 'Edit profile',
    addName: 'Add your name',
    streak: 'Day streak',
    finishedIn: 'Read in {{year}}',
    pagesThisMonth: '30-day pages',
    stats: 'Your stats',
    annotations: 'All annotations',
    roulette: 'Book roulette',
    alerts: 'Alerts',
  },
  title: 'Settings',
  theme: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  reminders: {
    title: 'Reminders and widgets',
    alerts: 'Alerts and quote time',
    widgets: 'Widgets',
    rotation: 'Quote source and pace',
  },
  privacy: {
    title: 'Privacy',
    defaults: 'Who sees what',
    links: 'Active links',
    blocked: 'Blocked readers',
    public: 'Public profile',
    private: 'Private profile',
  },
  data: {
    title: 'Your data',
    sync: 'Sync status',
    import: 'Import a library',
    highlights: 'Import Kindle highlights',
    export: 'Export and backup',
  },
  account: { title: 'Account', delete: 'Delete account' },
  about: { title: 'About', version: 'Version', licences: 'Licences' },
  licences: {
    intro:
      'Pacemark is built with these open-source libraries and fonts. Thank you to their makers.',
  },
} as const;
