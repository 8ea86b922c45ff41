// Takes the place of src/device/speech.web.ts in dictation.spec.js, which plays
// the recognizer through `window.recognizer`.

let session = null;

const end = result => {
  session?.resolve(result);
  session = null;
};

window.recognizer = {
  isOnline: () => session?.request.onlineAllowed,
  hears: text => {
    session.text = text;
    session.request.onTranscript(text);
  },
  fails: failure => end({failure}),
};

export const speech = {
  start: request =>
    new Promise(resolve => {
      session = {request, resolve};
    }),
  stop: () =>
    end(session?.text ? {text: session.text} : {failure: 'nothing-heard'}),
};
