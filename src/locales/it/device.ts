import type english from '../en/device';

export default {
  openSettings: 'Apri Impostazioni',
  dictation: {
    start: 'Detta',
    listening: 'Ti ascolto…',
    prompt: 'Di’ una cosa, per esempio «Spesi 23 euro di benzina».',
    stop: 'Fine',
    type: 'Scrivi',
    useKeyboard: 'Usa la tastiera',
    allow: 'Consenti',
    denied: {
      title: 'Per dettare serve il tuo permesso',
      message:
        'Consenti microfono e riconoscimento vocale nelle Impostazioni del telefono, oppure detta con il tasto microfono della tastiera.',
    },
    unavailable: {
      title: 'Dettatura non disponibile, scrivi il testo',
      message:
        'Il tasto microfono della tastiera potrebbe funzionare comunque.',
    },
    'needs-consent': {
      title: 'Usare la dettatura online?',
      message:
        'Questo telefono non sa trascrivere l’italiano da solo. Il suo servizio vocale può farlo, ma potrebbe inviare l’audio a chi lo fornisce. Il diario conserva solo il testo, e puoi revocare il consenso nelle Impostazioni.',
    },
    'nothing-heard': {
      title: 'Non ho sentito nulla',
      message: 'Parla un po’ più vicino al microfono.',
    },
  },
  attachments: {
    label: 'Allegati',
    sources: {camera: 'Fotocamera', library: 'Foto', pdf: 'PDF'},
    add: {
      camera: 'Scatta una foto con la fotocamera',
      library: 'Allega una foto',
      pdf: 'Allega un PDF',
    },
    adding: 'Sto allegando il file',
    photo: 'Foto {{position}}',
    remove: 'Rimuovi {{name}}',
    missing: 'Il file non è su questo dispositivo',
    troubles: {
      'too-large': 'Il file supera {{limit}}, il massimo per un allegato.',
      denied: 'Questa app non ha accesso alla fotocamera o alle tue foto.',
      'no-camera': 'Questo dispositivo non ha una fotocamera. Allega una foto.',
      'no-viewer': 'Nessuna app di questo dispositivo può aprire un PDF.',
      unreadable: 'Impossibile leggere il file. Riprova o scegline un altro.',
    },
  },
} satisfies typeof english;
