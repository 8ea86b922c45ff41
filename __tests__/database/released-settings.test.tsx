import {settingsStorage} from '../../src/device/settings-storage';
import {createAppStore} from '../../src/store';
import stored from '../fixtures/0.1.0/settings.json';

test('the settings of release 0.1.0 are read whole', async () => {
  await settingsStorage.setItem('persist:settings', JSON.stringify(stored));
  const {store, persistor} = createAppStore();
  await new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  await persistor.flush();
  expect(store.getState().settings).toMatchObject({
    language: 'it',
    appearance: 'dark',
    baseCurrency: 'EUR',
    lastExportAt: '2027-01-11T08:00:00.000Z',
    onlineDictation: true,
  });
});
