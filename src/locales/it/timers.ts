import type english from '../en/timers';

export default {
  add: 'Nuovo timer',
  empty: 'Ancora nessun timer',
  emptyHint:
    'Cronometra una corsa, un lavoro o altro. Un timer continua a contare anche ad app chiusa.',
  states: {idle: 'Pronto', running: 'In corso', paused: 'In pausa'},
  start: 'Avvia',
  pause: 'Pausa',
  finish: 'Termina',
  reset: 'Azzera',
  fileUnder: 'Dove registrare {{duration}}?',
  resetTitle: 'Azzerare «{{name}}»?',
  deleteTitle: 'Eliminare «{{name}}»?',
  timeLost: 'Il suo tempo non è stato registrato e andrà perso.',
} satisfies typeof english;
