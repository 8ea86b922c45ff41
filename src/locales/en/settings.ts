export default {
  title: 'Settings',
  language: 'Language',
  theme: 'Theme',
  appearances: {light: 'Light', dark: 'Dark', system: 'Same as the phone'},
  backup: 'Backup',
  learning: {
    reset: 'Reset parser learning',
    hint: 'Forget the words learned from your answers and corrections',
    title: 'Forget the learned words?',
    message:
      'New sentences will be read as on the first day. Your entries stay as they are.',
    confirm: 'Forget',
    done: 'The learned words have been forgotten',
  },
  dictation: {
    withdraw: 'Stop online dictation',
    hint: 'You allowed the system’s speech service, which may send audio to its maker',
  },
  about: 'About',
  version: 'Version',
};
