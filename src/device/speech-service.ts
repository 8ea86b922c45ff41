import type {Language} from '../domain/language';

export type SpeechFailure =
  | 'denied'
  | 'unavailable'
  /** Only the system's online service can do it, and the user has not agreed. */
  | 'needs-consent'
  | 'nothing-heard';

export interface SpeechRequest {
  language: Language;
  onlineAllowed: boolean;
  /** Called with all that has been heard so far. */
  onTranscript(text: string): void;
}

export type SpeechResult = {text: string} | {failure: SpeechFailure};

export interface SpeechService {
  /** Resolves when listening ends, by `stop`, by silence or by a failure. */
  start(request: SpeechRequest): Promise<SpeechResult>;
  stop(): void;
}
