import {fireEvent, screen} from '@testing-library/react-native';

import {CATEGORIES} from '../../src/domain/categories';
import {launch, press, send, settle} from '../support/app';
import {setNow} from '../support/journal';

beforeEach(() => setNow('2027-01-11T09:00'));

/** Presses, and gives the reads that the first frame had to do without. */
const awaitedBy = async (store, testID) => {
  fireEvent.press(screen.getByTestId(testID));
  const awaited = Object.values(store.getState().api.queries)
    .filter(({status}) => status === 'pending')
    .map(({endpointName}) => endpointName);
  await settle();
  return awaited;
};

test('every list opens, and steps a month, with what it shows already read', async () => {
  const {store} = await launch();
  await press('tab-categories');
  for (const category of CATEGORIES) {
    for (const testID of [
      `tile-${category}`,
      'list-month-previous',
      'list-month-previous',
      'list-month-next',
    ]) {
      expect([category, await awaitedBy(store, testID)]).toEqual([
        category,
        [],
      ]);
    }
    await press('back');
  }
});

test('the month read ahead on the dashboard follows a later write', async () => {
  const {store} = await launch();
  await press('tab-money');
  await press('tab-chat');
  await send('Spent 23 euros on fuel on 20/12');
  await press('tab-money');
  expect(await awaitedBy(store, 'month-previous')).toEqual([]);
  expect(screen.getByTestId('month-spending')).toHaveTextContent('€23.00');
});

test('a page that was kept unused does not outlive a write', async () => {
  await launch();
  await press('tab-categories');
  await press('tab-chat');
  await send('40-minute run in the park');
  await press('tab-categories');
  await press('tile-training');
  expect(screen.getByTestId('category-row')).toHaveTextContent(/in the park/);
});

test('a count of one has its label in the singular', async () => {
  await launch();
  await send('40-minute run in the park');
  await press('tab-categories');
  await press('tile-training');
  expect(screen.getByText('Session')).toBeOnTheScreen();
});
