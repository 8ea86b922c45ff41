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
