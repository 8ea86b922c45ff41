import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Asks for the microphone and, on iOS, for speech recognition. */
  authorize(): Promise<boolean>;
  /**
   * Resolves when listening is over, with `ended`, `denied`, `unavailable`, or
   * `no-model` when only an online service could recognise this locale.
   */
  listen(locale: string, onDevice: boolean): Promise<string>;
  /** Closes the microphone and lets the last words arrive. */
  stop(): void;
  /** Ends `listen` at once. */
  cancel(): void;
  /** All that was heard since `listen`. */
  readonly onTranscript: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSpeech');
