import type english from '../en/editor';

export default {
  editTitle: 'Modifica',
  newTitle: {
    life: 'Nuova pagina',
    money: 'Nuovo movimento',
    note: 'Nuova nota',
    training: 'Nuova sessione',
    goals: 'Nuovo obiettivo',
    work: 'Nuova attività',
    health: 'Nuova voce',
  },
  category: 'Categoria',
  changeCategory: 'Categoria: {{category}}. Cambia',
  written: 'Scritto: {{day}}, {{time}}',
  share: 'Condividi come testo',
  drop: {
    sets: 'Eliminare le serie?',
    setsMessage:
      'Solo Allenamento conserva le serie, quindi saranno eliminate.',
    attachments: 'Eliminare gli allegati?',
    attachmentsMessage:
      'Solo un movimento conserva gli allegati, quindi saranno eliminati.',
    confirm: 'Elimina e salva',
  },
  remove: {
    entry: 'Eliminare questa voce?',
    transaction: 'Eliminare questo movimento?',
    session: 'Eliminare questa sessione?',
    final: 'L’operazione non si può annullare.',
    alsoTransaction: 'Ha creato un movimento. Eliminare anche quello?',
    alsoSession:
      'Ha creato una sessione di allenamento. Eliminare anche quella?',
    alsoJob: 'È diventata un lavoro. Eliminare anche quello?',
    alsoEntry: 'Viene da una frase in chat. Eliminare anche quella?',
    both: 'Elimina entrambi',
    keepTransaction: 'Tieni il movimento',
    keepSession: 'Tieni la sessione',
    keepJob: 'Tieni il lavoro',
    keepEntry: 'Tieni la frase',
  },
} satisfies typeof english;
