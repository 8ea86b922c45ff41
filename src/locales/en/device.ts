export default {
  openSettings: 'Open Settings',
  dictation: {
    start: 'Dictate',
    listening: 'Listening…',
    prompt: 'Say one thing, such as “Spent 23 euros on fuel”.',
    stop: 'Stop',
    type: 'Type instead',
    useKeyboard: 'Use the keyboard',
    allow: 'Allow',
    denied: {
      title: 'Dictation needs your permission',
      message:
        'Allow the microphone and speech recognition in the phone’s Settings, or dictate with the microphone key on your keyboard.',
    },
    unavailable: {
      title: 'Dictation unavailable, type instead',
      message: 'The microphone key on your keyboard may still work.',
    },
    'needs-consent': {
      title: 'Use online dictation?',
      message:
        'This phone can’t turn English speech into text by itself. Its speech service can, but may send the audio to its maker. The journal keeps only the text, and you can take this back in Settings.',
    },
    'nothing-heard': {
      title: 'Nothing was heard',
      message: 'Speak a little closer to the microphone.',
    },
  },
  attachments: {
    label: 'Attachments',
    sources: {camera: 'Camera', library: 'Photo', pdf: 'PDF'},
    add: {
      camera: 'Take a photo with the camera',
      library: 'Attach a photo',
      pdf: 'Attach a PDF',
    },
    adding: 'Attaching the file',
    photo: 'Photo {{position}}',
    remove: 'Remove {{name}}',
    missing: 'The file is not on this device',
    troubles: {
      'too-large':
        'That file is over {{limit}}, the most that can be attached.',
      denied: 'The camera or your photos are not allowed for this app.',
      'no-camera': 'This device has no camera. Attach a photo instead.',
      'no-viewer': 'No app on this device can open a PDF.',
      unreadable: 'That file could not be read. Try again, or choose another.',
    },
  },
};
