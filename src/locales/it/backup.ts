import type english from '../en/backup';

export default {
  export: 'Esporta backup',
  lastExport: 'Ultima esportazione: {{day}}, {{time}}',
  neverExported:
    'Mai esportato. L’unica copia del tuo diario è su questo telefono.',
  import: 'Importa backup',
  importHint: 'Scegli il file JSON, lo zip o entrambi',
  tasks: {
    exporting: 'Esportazione…',
    checking: 'Controllo del backup…',
    importing: 'Importazione…',
  },
  keepOpen: 'Tieni aperta l’app fino alla fine.',
  askBase: 'In quale valuta sono i cambi di questo backup?',
  confirm: {
    title: 'Sostituire il diario?',
    message:
      'Il backup del {{day}} prende il posto di tutto ciò che è su questo telefono. Non si può annullare.',
    now: 'Attuale',
    backup: 'Backup',
    exportFirst: 'Prima esporta',
    replace: 'Sostituisci',
  },
  tables: {
    entries: 'Voci',
    transactions: 'Movimenti',
    wallets: 'Portafogli',
    subscriptions: 'Abbonamenti',
    attachments: 'Allegati',
    sessions: 'Allenamenti',
    routines: 'Schede',
    jobs: 'Lavori',
    timers: 'Timer',
  },
  imported: 'Il backup è stato importato.',
  exported: 'Il backup è stato esportato.',
  notInBackup_one:
    'Manca {{count}} file allegato. Per recuperarlo, importa lo zip del backup.',
  notInBackup_other:
    'Mancano {{count}} file allegati. Per recuperarli, importa lo zip del backup.',
  notOnPhone_one:
    '{{count}} file allegato non è su questo telefono, quindi è stato escluso.',
  notOnPhone_other:
    '{{count}} file allegati non sono su questo telefono, quindi sono stati esclusi.',
  zipTooLarge:
    'I file allegati sono stati esclusi: superano i 2 GB che uno zip può contenere.',
} satisfies typeof english;
