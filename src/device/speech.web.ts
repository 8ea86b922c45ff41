import type {SpeechService} from './speech-service';

/** A browser's own speech service uploads the audio, so the preview has none. */
export const speech: SpeechService = {
  start: async () => ({failure: 'unavailable'}),
  stop: () => {},
};
