import {useEffect, useRef, useState} from 'react';

import {speech} from '../../../device/speech';
import type {SpeechFailure} from '../../../device/speech-service';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {settingsChanged} from '../../../store/settings';

export interface Dictating {
  /** What has been heard so far; null when not listening. */
  transcript: string | null;
  failure: SpeechFailure | null;
  start(): void;
  /** Remembers the consent to online dictation, and starts. */
  allowOnline(): void;
  /** The text then goes to `onText`. */
  stop(): void;
  /** Stops, and drops what was heard. */
  close(): void;
}

export const useDictation = (onText: (text: string) => void): Dictating => {
  const dispatch = useStoreDispatch();
  const language = useStoreSelector(state => state.settings.language);
  const consented = useStoreSelector(state => state.settings.onlineDictation);
  const [transcript, setTranscript] = useState<string | null>(null);
  const [failure, setFailure] = useState<SpeechFailure | null>(null);
  // Words can still arrive from a dictation that was closed.
  const turns = useRef(0);

  useEffect(() => () => speech.stop(), []);

  const listen = async (onlineAllowed: boolean): Promise<void> => {
    const turn = ++turns.current;
    setFailure(null);
    setTranscript('');
    const result = await speech.start({
      language,
      onlineAllowed,
      onTranscript: text => turn === turns.current && setTranscript(text),
    });
    if (turn !== turns.current) {
      return;
    }
    setTranscript(null);
    if ('text' in result) {
      onText(result.text);
    } else {
      setFailure(result.failure);
    }
  };

  return {
    transcript,
    failure,
    start: () => listen(consented),
    allowOnline: () => {
      dispatch(settingsChanged({onlineDictation: true}));
      listen(true);
    },
    stop: () => speech.stop(),
    close: () => {
      turns.current++;
      speech.stop();
      setTranscript(null);
      setFailure(null);
    },
  };
};
