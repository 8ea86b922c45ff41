import {screen, within} from '@testing-library/react-native';

import {launch, send} from './support/app';

test('a spending sentence becomes a Money bubble and a transaction', async () => {
  const {sql} = await launch();
  await send('Spent 23 euros on fuel');
  const bubble = within(await screen.findByTestId('entry-bubble'));
  expect(bubble.getByText('Money')).toBeTruthy();
  expect(bubble.getByText('€23.00')).toBeTruthy();
  expect(await sql('SELECT type, baseCents FROM transactions')).toEqual([
    {type: 'expense', baseCents: 2300},
  ]);
});
