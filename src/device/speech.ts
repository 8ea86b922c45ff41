import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import NativeSpeech from '../../specs/NativeSpeech';
import {speechLocale} from './phone-language';
import type {SpeechRequest, SpeechService} from './speech-service';

// Left alone, netinfo polls an outside host on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

/** A recognizer may never deliver its last words; the wait for them is bounded. */
const LAST_WORDS_MS = 1500;

interface Session {
  listening: boolean;
  stopped: boolean;
  deadline?: ReturnType<typeof setTimeout>;
}

let current: Session | undefined;

const recognize = async (
  request: SpeechRequest,
  session: Session,
): Promise<string> => {
  const listen = async (onDevice: boolean): Promise<string> =>
    session.stopped
      ? 'ended'
      : NativeSpeech.listen(speechLocale(request.language), onDevice);

  if (!(await NativeSpeech.authorize())) {
    return 'denied';
  }
  session.listening = true;
  const outcome = await listen(true);
  if (outcome !== 'no-model') {
    return outcome;
  }
  if (!(await NetInfo.fetch()).isConnected) {
    return 'unavailable';
  }
  return request.onlineAllowed ? listen(false) : 'needs-consent';
};

export const speech: SpeechService = {
  start: async request => {
    if (current) {
      current.stopped = true;
      clearTimeout(current.deadline);
      NativeSpeech.cancel();
    }
    const session: Session = {listening: false, stopped: false};
    current = session;

    let text = '';
    const transcripts = NativeSpeech.onTranscript(heard => {
      // The final result can be empty, and the last partial one is then the best.
      if (current === session && heard.trim()) {
        text = heard.trim();
        request.onTranscript(text);
      }
    });
    // Android reports its permission dialog as the background, before any listening.
    const leaving = AppState.addEventListener('change', state => {
      if (state === 'background' && session.listening) {
        speech.stop();
      }
    });
    const outcome = await recognize(request, session).catch(
      () => 'unavailable',
    );
    transcripts.remove();
    leaving.remove();
    clearTimeout(session.deadline);
    if (current === session) {
      current = undefined;
    }

    if (text) {
      return {text};
    }
    if (outcome === 'denied' || outcome === 'needs-consent') {
      return {failure: outcome};
    }
    return {failure: outcome === 'ended' ? 'nothing-heard' : 'unavailable'};
  },

  stop: () => {
    if (current && !current.stopped) {
      current.stopped = true;
      current.deadline = setTimeout(() => NativeSpeech.cancel(), LAST_WORDS_MS);
      NativeSpeech.stop();
    }
  },
};
