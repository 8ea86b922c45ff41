import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {settingsChanged} from '../../src/store/settings';
import {launch, press, send, settle} from '../support/app';
import {disk, wipeDisk} from '../support/device-fs';
import {fakeDocuments, userPicksDocuments} from '../support/device-pickers';
import {bareBackup, bareWith} from './bare-backup';

const picks = backup =>
  userPicksDocuments({
    name: 'backup.txt',
    content: Buffer.from(JSON.stringify(backup)),
  });

const openSettings = async () => {
  const app = await launch();
  await send('Spent 23 euros on caffè');
  await press('open-settings');
  return {...app, texts: () => app.sql('SELECT text FROM entries')};
};

beforeEach(wipeDisk);

test('an export is dated only once it has been shared', async () => {
  const {store} = await openSettings();
  fakeDocuments.share.mockResolvedValueOnce(false);
  await press('backup-export');
  await waitFor(() => expect(fakeDocuments.share).toHaveBeenCalled());
  expect(store.getState().settings.lastExportAt).toBeNull();

  await press('backup-export');
  await screen.findByTestId('backup-export-done');
  const [[path]] = fakeDocuments.share.mock.lastCall;
  expect(JSON.parse(disk.files.get(path))).toMatchObject({
    exportedAt: store.getState().settings.lastExportAt,
    entries: [{text: 'Spent 23 euros on caffè'}],
  });
});

test('a cancelled pick or confirmation changes nothing and leaves no file', async () => {
  const {texts, store} = await openSettings();
  await press('backup-import');
  expect(screen.queryByTestId('backup-import-confirm')).toBeNull();

  picks(bareBackup());
  await press('backup-import');
  await screen.findByTestId('backup-import-confirm');
  expect(JSON.stringify(store.getState())).not.toContain('learn to sail');
  fireEvent.press(screen.getByText('Cancel'));
  await settle();
  expect(screen.queryByTestId('backup-import-confirm')).toBeNull();
  expect(await texts()).toHaveLength(1);
  expect([...disk.files.keys()]).toEqual([]);
});

test('the base currency is asked for where the backup does not tell it', async () => {
  const {texts, store} = await openSettings();
  picks(bareWith(it => it.wallets.pop()));
  await press('backup-import');
  await press('currency-GBP');
  await press('backup-import-confirm');
  await screen.findByTestId('backup-import-done');
  expect(await texts()).toHaveLength(4);
  await waitFor(() =>
    expect(store.getState().settings.baseCurrency).toBe('GBP'),
  );
});

test('the consent to online dictation shows once given, and can be taken back', async () => {
  const {store} = await openSettings();
  act(() => {
    store.dispatch(settingsChanged({onlineDictation: true}));
  });
  await press('withdraw-online-dictation');
  expect(store.getState().settings.onlineDictation).toBe(false);
  expect(screen.queryByTestId('withdraw-online-dictation')).toBeNull();
});
