import {
  cleanup,
  fireEvent,
  screen,
  within,
} from '@testing-library/react-native';

import {files} from '../../src/device/files';
import {launch, press, send, settle} from '../support/app';
import {disk, moveDocuments, wipeDisk} from '../support/device-fs';
import {
  fakeDocuments,
  userPicksDocuments,
  userPicksPhoto,
} from '../support/device-pickers';

const BILL = {name: 'bill.pdf', content: Buffer.from('%PDF-1.4')};
const TILL = {name: 'IMG_1.jpg', content: Buffer.from('photo')};

const choose = async (label: string): Promise<void> => {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
};
const openBill = async (): Promise<void> => {
  fireEvent.press(screen.getByText('bill.pdf'));
  await settle();
};
const openEditor = async (): Promise<void> => {
  const bubble = within(screen.getByTestId('entry-bubble'));
  fireEvent.press(bubble.getByText('Money'));
  await settle();
};
const editWithBill = async () => {
  const app = await launch();
  await send('Spent 23 euros on fuel');
  await openEditor();
  userPicksDocuments(BILL);
  await press('attach-pdf');
  return app;
};
const stored = (): Promise<string[]> => files.list('attachments');

beforeEach(wipeDisk);

test('a saved file opens after the folder has moved, and goes only when its removal is saved', async () => {
  const {sql} = await editWithBill();
  await press('form-save');
  const [path] = await stored();
  expect(await sql('SELECT kind, localUri, fileName FROM attachments')).toEqual(
    [{kind: 'pdf', localUri: path, fileName: 'bill.pdf'}],
  );

  moveDocuments('/updated/Documents');
  await openEditor();
  await openBill();
  expect(fakeDocuments.openPdf).toHaveBeenLastCalledWith(
    `/updated/Documents/journal/${path}`,
  );

  await choose('Remove bill.pdf');
  await choose('Back');
  await choose('Discard');
  expect(await stored()).toEqual([path]);

  await openEditor();
  await choose('Remove bill.pdf');
  await press('form-save');
  expect(await stored()).toEqual([]);
});

test('a file that was added and removed again is not left behind', async () => {
  await editWithBill();
  userPicksPhoto('launchCamera', TILL);
  await press('attach-camera');
  await choose('Remove bill.pdf');
  await press('form-save');
  expect([...disk.files.values()]).toEqual([TILL.content]);
});

test('files outlast a change of category, but not a discarded form', async () => {
  await editWithBill();
  await press('change-category');
  fireEvent.press(screen.getByRole('radio', {name: /Note/}));
  await settle();
  expect(await stored()).toHaveLength(1);

  await choose('Back');
  await choose('Discard');
  expect(disk.files.size).toBe(0);
});

test('a launch sweeps up what a killed form left, and a lost file is named as such', async () => {
  const {driver} = await editWithBill();
  await press('form-save');
  const saved = await stored();
  cleanup();
  await files.append('attachments/stray.jpg', 'photo');
  await launch(driver);
  expect(await stored()).toEqual(saved);

  await files.remove(saved);
  await openEditor();
  expect(screen.getByText('The file is not on this device')).toBeTruthy();
});

test('a denied camera, a failed copy and a missing viewer each say so', async () => {
  await editWithBill();
  fakeDocuments.authorizeCamera.mockResolvedValueOnce(false);
  await press('attach-camera');
  expect(screen.getByLabelText('Open Settings')).toBeTruthy();

  fakeDocuments.pick.mockRejectedValueOnce(new Error('The provider is gone'));
  await press('attach-pdf');
  expect(screen.getByText(/could not be read/)).toBeTruthy();

  fakeDocuments.openPdf.mockResolvedValueOnce(false);
  await openBill();
  expect(screen.getByText(/No app on this device/)).toBeTruthy();
  expect(screen.getAllByTestId('attachment')).toHaveLength(1);
});
