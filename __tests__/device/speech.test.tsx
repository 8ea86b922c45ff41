import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {speech} from '../../src/device/speech';
import type {SpeechResult} from '../../src/device/speech-service';
import {fakeSpeech, recognizer} from '../support/device-recognizer';

const [netInfoSettings] = jest.mocked(NetInfo.configure).mock.calls[0] ?? [];
const onTranscript = jest.fn();

const start = (onlineAllowed = false): Promise<SpeechResult> =>
  speech.start({language: 'it', onlineAllowed, onTranscript});
const settle = (): Promise<void> => jest.advanceTimersByTimeAsync(0);
const withoutModel = (isConnected: boolean): void => {
  fakeSpeech.listen.mockResolvedValueOnce('no-model');
  jest
    .mocked(NetInfo.fetch)
    .mockResolvedValueOnce({isConnected} as NetInfoState);
};
const goToBackground = (): void =>
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it("turns netinfo's probe off before any use", () => {
  expect(netInfoSettings?.reachabilityShouldRun?.()).toBe(false);
});

it('listens on the device, even where online dictation is allowed', async () => {
  const result = start(true);
  await settle();
  recognizer.hears('caffè');
  recognizer.hears('caffè 2 euro');
  speech.stop();

  expect(await result).toEqual({text: 'caffè 2 euro'});
  expect(onTranscript.mock.calls).toEqual([['caffè'], ['caffè 2 euro']]);
  expect(fakeSpeech.listen.mock.calls).toEqual([['it-IT', true]]);
  expect(NetInfo.fetch).not.toHaveBeenCalled();
});

it('keeps the last words through an empty result and an error', async () => {
  const result = start();
  await settle();
  recognizer.hears('corsa 5 km');
  recognizer.hears('');
  recognizer.ends('unavailable');
  expect(await result).toEqual({text: 'corsa 5 km'});
});

it('does not wait for ever after Stop', async () => {
  fakeSpeech.stop.mockImplementationOnce(() => {});
  const result = start();
  await settle();
  recognizer.hears('corsa');
  speech.stop();
  await jest.advanceTimersByTimeAsync(1500);
  expect(await result).toEqual({text: 'corsa'});
});

it('reports silence', async () => {
  fakeSpeech.listen.mockResolvedValueOnce('ended');
  expect(await start()).toEqual({failure: 'nothing-heard'});
});

it('reports a native failure as unavailable', async () => {
  fakeSpeech.listen.mockRejectedValueOnce(new Error('No service'));
  expect(await start()).toEqual({failure: 'unavailable'});
});

it('never opens the microphone when denied, or when stopped while asking', async () => {
  fakeSpeech.authorize.mockResolvedValueOnce(false);
  expect(await start()).toEqual({failure: 'denied'});

  const result = start();
  speech.stop();
  await result;
  expect(fakeSpeech.listen).not.toHaveBeenCalled();
});

it('stops in the background, but not for the permission dialog', async () => {
  const result = start();
  goToBackground();
  await settle();
  expect(recognizer.isListening()).toBe(true);

  recognizer.hears('nota');
  goToBackground();
  expect(await result).toEqual({text: 'nota'});
});

it('ends one dictation when another starts', async () => {
  const first = start();
  await settle();
  recognizer.hears('uno');
  const second = start();
  await settle();
  recognizer.hears('due');
  speech.stop();
  expect([await first, await second]).toEqual([{text: 'uno'}, {text: 'due'}]);
});

describe('with no model on the phone', () => {
  it('is unavailable offline', async () => {
    withoutModel(false);
    expect(await start(true)).toEqual({failure: 'unavailable'});
    expect(fakeSpeech.listen.mock.calls).toEqual([['it-IT', true]]);
  });

  it('sends no audio without consent', async () => {
    withoutModel(true);
    expect(await start(false)).toEqual({failure: 'needs-consent'});
    expect(fakeSpeech.listen.mock.calls).toEqual([['it-IT', true]]);
  });

  it('uses the online service with consent', async () => {
    withoutModel(true);
    const result = start(true);
    await settle();
    recognizer.hears('ciao');
    recognizer.ends();
    expect(await result).toEqual({text: 'ciao'});
    expect(fakeSpeech.listen).toHaveBeenLastCalledWith('it-IT', false);
  });
});
