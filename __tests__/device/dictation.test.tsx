import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {launch, press, settle} from '../support/app';
import {fakeSpeech, recognizer} from '../support/device-recognizer';

const choose = async (label: string): Promise<void> => {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
};
const typed = (): string => screen.getByTestId('chat-input').props.value;

beforeEach(() => jest.clearAllMocks());

test('Stop and silence add the words to the input, and Cancel drops them', async () => {
  await launch();
  await press('chat-mic');
  act(() => recognizer.hears('Spent 23 euros'));
  expect(screen.getByText('Spent 23 euros')).toBeTruthy();
  await choose('Stop');
  expect(typed()).toBe('Spent 23 euros');

  await press('chat-mic');
  act(() => recognizer.hears('never mind'));
  await choose('Cancel');
  expect(recognizer.isListening()).toBe(false);

  await press('chat-mic');
  act(() => recognizer.hears('on fuel'));
  recognizer.ends();
  await settle();
  expect(typed()).toBe('Spent 23 euros on fuel');
  expect(screen.queryByTestId('dictation')).toBeNull();
});

test("a denial leads to the phone's Settings", async () => {
  await launch();
  fakeSpeech.authorize.mockResolvedValueOnce(false);
  await press('chat-mic');
  await choose('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the online service is used only after a yes', async () => {
  const {store} = await launch();
  const withoutModel = (isConnected: boolean): void => {
    fakeSpeech.listen.mockResolvedValueOnce('no-model');
    jest
      .mocked(NetInfo.fetch)
      .mockResolvedValueOnce({isConnected} as NetInfoState);
  };

  withoutModel(false);
  await press('chat-mic');
  expect(screen.getByText('Dictation unavailable, type instead')).toBeTruthy();
  await choose('Cancel');

  withoutModel(true);
  await press('chat-mic');
  await choose('Type instead');
  withoutModel(true);
  await press('chat-mic');
  expect(fakeSpeech.listen).not.toHaveBeenCalledWith(expect.anything(), false);
  expect(store.getState().settings.onlineDictation).toBe(false);

  withoutModel(true);
  await choose('Allow');
  expect(fakeSpeech.listen).toHaveBeenLastCalledWith(expect.anything(), false);
  expect(store.getState().settings.onlineDictation).toBe(true);
});
