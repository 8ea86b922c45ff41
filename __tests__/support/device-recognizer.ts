// Stands in for the app's native speech module. A test plays the recognizer.

const listeners = new Set<(text: string) => void>();
let finish: ((outcome: string) => void) | undefined;

export const recognizer = {
  isListening: (): boolean => finish !== undefined,
  hears: (text: string): void => listeners.forEach(listener => listener(text)),
  ends: (outcome = 'ended'): void => {
    finish?.(outcome);
    finish = undefined;
  },
};

export const fakeSpeech = {
  authorize: jest.fn(async () => true),
  listen: jest.fn(
    (_locale: string, _onDevice: boolean) =>
      new Promise<string>(resolve => {
        finish = resolve;
      }),
  ),
  stop: jest.fn(() => recognizer.ends()),
  cancel: jest.fn(() => recognizer.ends()),
  onTranscript: (listener: (text: string) => void): {remove(): void} => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },
};
