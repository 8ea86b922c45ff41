import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo, Modal} from 'react-native';

import {MAX_SENTENCE_LENGTH} from '../../src/domain/limits';
import * as pills from '../../src/screens/chat/detail-pills';
import {problemMet} from '../../src/store/session';
import {launch, press, send, settle} from '../support/app';
import {setNow} from '../support/journal';
import {nodeDriver} from '../support/node-driver';

const typed = () => screen.getByTestId('chat-input').props.value;
const chips = () =>
  within(screen.getByTestId('entry-bubble'))
    .getAllByRole('button')
    .map(chip => chip.props.accessibilityLabel);

beforeEach(() => setNow('2027-01-11T09:00'));

test('a spending sentence becomes a Money bubble and a transaction, and outlives a restart', async () => {
  const {sql, driver} = await launch();
  await send('Spent 23 euros on fuel');
  expect(typed()).toBe('');
  screen.unmount();
  await settle();
  await launch(driver);
  expect(chips()).toEqual(['Money', '€23.00', 'Expense', 'Fuel']);
  expect(await sql('SELECT type, month, baseCents FROM transactions')).toEqual([
    {type: 'expense', month: '2027-01', baseCents: 2300},
  ]);
});

test.each([
  ['40-minute run in the park', ['Training', '40 min']],
  ['send the quote to the client by Friday', ['Work', 'by Fri 15 Jan']],
])('%p is filed with its details', async (sentence, expected) => {
  await launch();
  await send(sentence);
  expect(chips()).toEqual(expected);
});

test('an unclear sentence asks, and one tap files it', async () => {
  const {sql} = await launch();
  await send('blue');
  await press('ask-note');
  expect(chips()).toEqual(['Note']);
  expect(await sql('SELECT category, status FROM entries')).toEqual([
    {category: 'note', status: 'confirmed'},
  ]);
});

test('blank input sends nothing, and a double tap sends once', async () => {
  const {sql} = await launch();
  await send('   ');
  fireEvent.changeText(screen.getByTestId('chat-input'), 'coffee 2 euros');
  fireEvent.press(screen.getByTestId('chat-send'));
  fireEvent.press(screen.getByTestId('chat-send'));
  await settle();
  expect(await sql('SELECT text FROM entries')).toEqual([
    {text: 'coffee 2 euros'},
  ]);
});

test('a sentence over the limit gets a message and stays', async () => {
  await launch();
  const long = 'a'.repeat(MAX_SENTENCE_LENGTH + 1);
  await send(long);
  expect(screen.getByText(/up to 2,000 characters/)).toBeTruthy();
  expect(typed()).toBe(long);
});

test('a failed write gets a message, and the sentence stays to be sent again', async () => {
  const {sql} = await launch();
  await sql('PRAGMA query_only = ON');
  await send('coffee 2 euros');
  expect(screen.getByText(/could not be saved/)).toBeTruthy();
  expect(typed()).toBe('coffee 2 euros');
  await sql('PRAGMA query_only = OFF');
  await press('chat-send');
  expect(chips()).toContain('€2.00');
  expect(screen.queryByTestId('problem')).toBeNull();
});

test('a database from a newer version shows a message instead of the app', async () => {
  const driver = nodeDriver();
  await driver.execute('PRAGMA user_version = 999');
  await launch(driver, 'load-failed');
  expect(screen.getByText(/newer version of the app/)).toBeTruthy();
});

test('a screen that crashes gives way to a message, and can be tried again', async () => {
  await launch();
  await send('coffee 2 euros');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(pills, 'detailPills').mockImplementation(() => {
    throw new Error('broken');
  });
  fireEvent.changeText(screen.getByTestId('chat-input'), 'taxi 9');
  await settle();
  expect(screen.getByText('Everything you saved is safe.')).toBeTruthy();
  broken.mockRestore();
  fireEvent.press(screen.getByText('Try again'));
  await settle();
  expect(screen.getByText('coffee 2 euros')).toBeTruthy();
  jest.restoreAllMocks();
});

test('a problem is shown and spoken once, in the dialog for as long as one is open', async () => {
  const spoken = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const {store} = await launch();
  await press('tab-money');
  await press('month-choose');
  spoken.mockClear();
  act(() => {
    store.dispatch(problemMet({reason: 'diskFull'}));
  });
  expect(screen.getAllByTestId('problem')).toHaveLength(1);
  expect(
    within(screen.UNSAFE_getByType(Modal)).getByTestId('problem'),
  ).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Cancel'));
  await settle();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getAllByTestId('problem')).toHaveLength(1);
  expect(spoken).toHaveBeenCalledTimes(1);
});
