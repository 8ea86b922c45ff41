import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Provider} from 'react-redux';

import App from '../../src/App';
import {openDriver} from '../../src/database/op-sqlite-driver';
import {afterPaint} from '../../src/device/after-paint';
import {createAppStore} from '../../src/store';
import {journalApi} from '../../src/store/journal';
import {nodeDriver} from './node-driver';

// A list draws more rows 50 ms after it renders.
const QUIET_MS = 60;
let commits = 0;

/** Lets reads, writes and the renders that follow them run their course, until nothing more is drawn. */
export const settle = async () => {
  let before;
  do {
    before = commits;
    await act(
      () =>
        new Promise(resolve => setTimeout(() => afterPaint(resolve), QUIET_MS)),
    );
  } while (commits !== before);
};

const stores = [];

afterEach(async () => {
  cleanup();
  await settle();
  // The timers of unused pages would keep Jest waiting.
  stores
    .splice(0)
    .forEach(store => store.dispatch(journalApi.util.resetApiState()));
});

/** The whole app under React Native's preset. Launch again with the same driver to restart it. */
export const launch = async (
  driver = nodeDriver(),
  firstSeen = 'chat-input',
) => {
  openDriver.mockResolvedValue(driver);
  const {store} = createAppStore();
  stores.push(store);
  render(
    <Provider store={store}>
      <Profiler id="app" onRender={() => commits++}>
        <App />
      </Profiler>
    </Provider>,
  );
  // Not findByTestId, which leaves a moment outside act() just as the list sets its timers.
  for (
    let tries = 0;
    tries < 300 && !screen.queryByTestId(firstSeen);
    tries++
  ) {
    await settle();
  }
  expect(screen.getByTestId(firstSeen)).toBeOnTheScreen();
  return {store, driver, sql: driver.execute};
};

export const press = async testID => {
  fireEvent.press(await screen.findByTestId(testID));
  await settle();
};

export const send = async text => {
  fireEvent.changeText(screen.getByTestId('chat-input'), text);
  await press('chat-send');
};
