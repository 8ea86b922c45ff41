import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {launch, press, send, settle} from '../support/app';
import {setNow} from '../support/journal';

const type = async (name, text) =>
  fireEvent.changeText(await screen.findByTestId(`field-${name}`), text);

const comeToForeground = async () => {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
  await settle();
};

beforeEach(() => {
  AppState.addEventListener.mockClear();
  setNow('2027-01-11T09:00');
});

test('a return to the app posts what fell due, and otherwise reads nothing again', async () => {
  const {driver} = await launch();
  await press('tab-money');
  await press('open-subscriptions');
  await press('subscription-add');
  await type('name', 'Music');
  await type('amountCents', '8');
  await type('startDate', '12/1/2027');
  await press('form-save');
  await press('back');

  const execute = jest.spyOn(driver, 'execute');
  await comeToForeground();
  const statements = execute.mock.calls.map(([sql]) => sql).join();
  expect(statements).toContain('FROM subscriptions');
  expect(statements).not.toContain('FROM transactions');

  setNow('2027-01-12T07:00');
  await comeToForeground();
  expect(screen.getByTestId('month-spending')).toHaveTextContent('€8.00');
  await press('month-spending');
  const row = within(await screen.findByTestId('category-row'));
  expect(row.getByLabelText('From a subscription')).toBeTruthy();
});

test('a category of the user’s own shows in the form and survives an edit', async () => {
  const {sql} = await launch();
  await send('Spent 23 euros on fuel');
  await sql("UPDATE transactions SET categoryName = 'Boat'");
  await press('category-chip');
  expect(await screen.findByLabelText('Category: Boat')).toBeTruthy();
  await press('type-income');
  await press('type-expense');
  await type('subcategory', 'Diesel');
  await press('form-save');
  expect(
    await sql('SELECT categoryName, subcategory FROM transactions'),
  ).toEqual([{categoryName: 'Boat', subcategory: 'Diesel'}]);
});

test('every row of the breakdown follows a change of month', async () => {
  await launch();
  for (const [amount, thing] of [
    [50, 'fuel'],
    [40, 'groceries'],
    [30, 'rent'],
    [20, 'shoes'],
    [10, 'cinema'],
  ]) {
    await send(`Spent ${amount} euros on ${thing}`);
    if (thing !== 'shoes') {
      await send(`Spent ${100 - amount} euros on ${thing} on 20/12`);
    }
  }
  const figures = () =>
    screen
      .getAllByTestId('breakdown-row')
      .map(row => within(row).getByText(/€/).props.children);
  await press('tab-money');
  await press('month-previous');
  expect(figures()).toEqual(['€90.00', '€70.00', '€60.00', '€50.00']);
  expect(screen.queryByTestId('month-forecast')).toBeNull();
  await press('month-next');
  expect(figures()).toEqual(['€50.00', '€40.00', '€30.00', '€20.00', '€10.00']);
  expect(screen.getByTestId('month-forecast')).toBeOnTheScreen();
});
