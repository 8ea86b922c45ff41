import type english from '../en/errors';

export default {
  required: 'Questo campo è obbligatorio.',
  tooLong: 'Troppo lungo: il limite è di {{most}} caratteri.',
  sentenceTooLong:
    'Una frase può avere fino a {{most}} caratteri. Accorciala, o salvala tra le Note da Categorie.',
  notAnAmount: 'Scrivi un importo, per esempio 12,50.',
  amountNotPositive: 'L’importo deve essere maggiore di zero.',
  amountTooLarge: 'L’importo massimo è 999.999.999,99.',
  tooManyDecimals: 'Troppi decimali: il limite è {{most}}.',
  notANumber: 'Scrivi un numero.',
  notWhole: 'Scrivi un numero intero.',
  outOfRange: 'Scrivi un numero da {{min}} a {{max}}.',
  notADay: 'Questa data non esiste. Scrivila come giorno/mese/anno.',
  notADuration: 'Scrivi una durata, per esempio 40 min o 1h20.',
  notARate:
    'Scrivi un cambio maggiore di 0 e fino a 100.000, con al massimo dieci decimali.',
  nameTaken: 'Questo nome è già in uso.',
  sameWallet: 'Scegli due portafogli diversi.',
  receivedRequired: 'Le valute sono diverse: scrivi l’importo ricevuto.',
  notASum: 'Scrivi importi uniti da +, − o ×, per esempio 12,50 + 3.',
  walletInUse:
    'Un portafoglio con movimenti o abbonamenti mantiene la sua valuta e si può archiviare, ma non eliminare.',
  walletArchived:
    'Questo portafoglio è archiviato. Scegline un altro o sospendi l’abbonamento.',
  lastWallet:
    'Almeno un portafoglio deve restare in uso. Prima aggiungine un altro.',
  ratesOutOfRange:
    'In quella valuta un cambio sarebbe zero o maggiore di 100.000, quindi non è stato modificato nulla.',
  gone: 'Questo elemento è stato eliminato.',
  newerDatabase:
    'È stato salvato da una versione più recente dell’app. Aggiorna l’app per aprirlo; non è stato modificato nulla.',
  openElsewhere: 'È aperto in un’altra scheda. Chiudila e riprova.',
  cannotOpen:
    'Non è stato possibile leggere il database, che è rimasto com’era. ({{detail}})',
  diskFull:
    'La memoria del telefono è piena, quindi non è stato modificato nulla. Libera spazio e riprova.',
  readFailed: 'Non è stato possibile leggere il diario. ({{detail}})',
  writeFailed:
    'Salvataggio non riuscito: non è stato modificato nulla. Riprova. ({{detail}})',
} satisfies typeof english;
