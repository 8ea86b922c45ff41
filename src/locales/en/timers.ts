export default {
  add: 'New timer',
  empty: 'No timers yet',
  emptyHint:
    'Time a run, a job or anything else. A timer keeps counting while the app is closed.',
  states: {idle: 'Ready', running: 'Running', paused: 'Paused'},
  start: 'Start',
  pause: 'Pause',
  finish: 'Finish',
  reset: 'Reset',
  fileUnder: 'File {{duration}} under',
  resetTitle: 'Reset “{{name}}”?',
  deleteTitle: 'Delete “{{name}}”?',
  timeLost: 'Its time has not been filed, and will be lost.',
};
