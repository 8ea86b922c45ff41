export default {
  export: 'Export backup',
  lastExport: 'Last export: {{day}}, {{time}}',
  neverExported:
    'Never exported. This phone has the only copy of your journal.',
  import: 'Import backup',
  importHint: 'Pick its JSON file, its zip, or both',
  tasks: {
    exporting: 'Exporting…',
    checking: 'Checking the backup…',
    importing: 'Importing…',
  },
  keepOpen: 'Keep the app open until this is done.',
  askBase: 'Which currency are this backup’s rates in?',
  confirm: {
    title: 'Replace your journal?',
    message:
      'The backup of {{day}} takes the place of everything on this phone. This cannot be undone.',
    now: 'Now',
    backup: 'Backup',
    exportFirst: 'Export first',
    replace: 'Replace',
  },
  tables: {
    entries: 'Entries',
    transactions: 'Transactions',
    wallets: 'Wallets',
    subscriptions: 'Subscriptions',
    attachments: 'Attachments',
    sessions: 'Sessions',
    routines: 'Routines',
    jobs: 'Jobs',
    timers: 'Timers',
  },
  imported: 'The backup has been imported.',
  exported: 'The backup has been exported.',
  notInBackup_one:
    '{{count}} attached file is missing. To restore it, import the backup’s zip.',
  notInBackup_other:
    '{{count}} attached files are missing. To restore them, import the backup’s zip.',
  notOnPhone_one:
    '{{count}} attached file is not on this phone, so it was left out.',
  notOnPhone_other:
    '{{count}} attached files are not on this phone, so they were left out.',
  zipTooLarge:
    'The attached files were left out: they are more than the 2 GB that a zip can hold.',
};
