import type english from '../en/settings';

export default {
  title: 'Impostazioni',
  language: 'Lingua',
  theme: 'Tema',
  appearances: {light: 'Chiaro', dark: 'Scuro', system: 'Come il telefono'},
  backup: 'Backup',
  learning: {
    reset: 'Azzera parole apprese',
    hint: 'Dimentica le parole imparate dalle tue risposte e correzioni',
    title: 'Dimenticare le parole imparate?',
    message:
      'Le nuove frasi saranno lette come il primo giorno. Le tue voci restano come sono.',
    confirm: 'Dimentica',
    done: 'Le parole imparate sono state dimenticate',
  },
  dictation: {
    withdraw: 'Disattiva la dettatura online',
    hint: 'Hai consentito il servizio vocale di sistema, che può inviare l’audio al suo produttore',
  },
  about: 'Informazioni',
  version: 'Versione',
} satisfies typeof english;
