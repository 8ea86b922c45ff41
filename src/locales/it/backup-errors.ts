import type english from '../en/backup-errors';

export default {
  backupEmpty: 'Il file è vuoto.',
  backupTooLarge:
    'Il file JSON di un backup può arrivare a 100 MB, e questo è più grande.',
  backupNotText:
    'Questo file non è uno zip né un testo UTF-8. Se è un backup che hai modificato, salvalo di nuovo in UTF-8.',
  backupNotJson:
    'Questo file non è in formato JSON, quindi non è un backup. Scegli il file .json o .zip di un’esportazione.',
  backupCutShort:
    'Il backup è troncato o danneggiato: non è un JSON valido. Prova con un’altra copia.',
  backupUnknown:
    'Questo file JSON non indica una versione, quindi non è un backup del diario.',
  backupVersion:
    'Il backup è della versione {{version}}, e questa app legge solo la versione 1.',
  backupMissing: 'Il backup è incompleto: manca {{place}}.',
  backupWrongValue:
    'Il backup ha un valore di tipo o formato errato: {{place}} non può essere {{value}}.',
  backupOverLimit: 'Nel backup, {{place}} supera il limite di {{most}}.',
  backupDuplicate:
    'Il backup ha un id duplicato: {{value}} è ripetuto in {{place}}.',
  backupDangling:
    'Il backup ha un riferimento errato: {{place}} rimanda a {{value}}, che non c’è.',
  backupLinkConflict:
    'Il backup ha un riferimento errato: {{place}} rimanda a {{value}}, a cui non può essere collegato.',
  backupTooManyFiles:
    'Qui c’è più di un backup. Scegli un file JSON, uno zip, o uno per tipo.',
  backupUnreadable:
    'Non è stato possibile leggere il file, e non è stato modificato nulla. ({{detail}})',
  zipDamaged: 'Lo zip è troncato o danneggiato. Prova con un’altra copia.',
  zipUnsupported:
    'Lo zip ha una password, o è in un formato che l’app non legge. Usa lo zip così com’è stato esportato.',
  zipChecksum:
    'Lo zip è danneggiato: il checksum di {{name}} non corrisponde. Prova con un’altra copia.',
  zipUnsafePath:
    'Lo zip è stato rifiutato: il percorso {{name}} esce dalla sua cartella.',
  zipEntryTooLarge: 'Nello zip, {{name}} supera il limite di {{most}} MB.',
  zipTooLarge:
    'Il file è troppo grande: lo zip di un backup può arrivare a 2 GB, e il suo file JSON a 100 MB.',
  zipWithoutBackup:
    'Lo zip non contiene un file JSON. Sceglilo insieme al file JSON del backup.',
  exportTooLarge:
    'Non è stato esportato nulla: il diario supera i 100 MB che un backup può contenere. Elimina o accorcia le note più lunghe.',
  exportFailed: 'Non è stato possibile esportare il backup. ({{detail}})',
} satisfies typeof english;
