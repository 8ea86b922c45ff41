import {fireEvent, screen} from '@testing-library/react-native';

import {launch, press, send, settle} from '../support/app';

const fill = async values => {
  for (const [name, value] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByTestId(`field-${name}`), value);
  }
  await settle();
};

const blankForm = async category => {
  const {sql} = await launch();
  await press('tab-categories');
  await press(`tile-${category}`);
  await press('category-add');
  return async () => (await sql('SELECT * FROM entries'))[0];
};

test('a goal refuses progress 101 and 31/02 at their fields, and keeps the rest', async () => {
  const stored = await blankForm('goals');
  await fill({text: 'Learn Spanish', progress: '101', deadline: '31/02'});
  await press('form-save');
  expect(screen.getByText('Type a number from 0 to 100.')).toBeTruthy();
  expect(screen.getByText(/There is no such date/)).toBeTruthy();
  expect(await stored()).toBeUndefined();

  await fill({progress: '40', deadline: ''});
  await press('form-save');
  expect(await stored()).toMatchObject({
    text: 'Learn Spanish',
    targetKind: 'percent',
    progress: 40,
    doneOn: null,
  });
});

test('a goal is ticked at its target, and opened again by a higher one', async () => {
  const stored = await blankForm('goals');
  await fill({text: 'Run', progress: '40'});
  await press('target-distance');
  expect(screen.getByTestId('field-progress').props.value).toBe('');
  await fill({distanceM: '10', progress: '10'});
  expect(screen.getByTestId('field-doneOn')).toBeChecked();
  await fill({distanceM: '20'});
  await press('form-save');
  expect(await stored()).toMatchObject({
    distanceM: 20_000,
    progress: 10_000,
    doneOn: null,
  });
});

test('an untouched goal form closes without a question', async () => {
  await blankForm('goals');
  await press('back');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.queryByTestId('form-save')).toBeNull();
});

test('a reading needs no text, and is checked in the unit chosen after it', async () => {
  const stored = await blankForm('health');
  await press('kind-measurement');
  await press('measure-temperature');
  await fill({measureValue: '100,4'});
  await press('form-save');
  expect(screen.getByText('Type a number from 30 to 45.')).toBeTruthy();

  fireEvent.press(screen.getByLabelText('°F'));
  await press('form-save');
  expect(await stored()).toMatchObject({
    text: '',
    measure: 'temperature',
    measureUnit: '°F',
    measureValue: 100.4,
  });
});

test('blood pressure needs both numbers, the lower below the upper', async () => {
  const stored = await blankForm('health');
  await press('kind-measurement');
  await press('measure-pressure');
  await fill({measureValue: '80'});
  await press('form-save');
  expect(screen.getByText('Fill this in.')).toBeTruthy();
  await fill({diastolic: '120'});
  expect(screen.getByText(/less than the upper number/)).toBeTruthy();
  await fill({measureValue: '120', diastolic: '80'});
  await press('form-save');
  expect(await stored()).toMatchObject({
    measureValue: 120,
    diastolic: 80,
    measureUnit: 'mmHg',
  });
});

test('a reading comes back with its kind, and is not saved under another', async () => {
  const {sql} = await launch();
  await send('Weight 72.5 kg');
  await press('category-chip');
  await press('kind-visit');
  await press('kind-measurement');
  expect(screen.getByTestId('field-measureValue').props.value).toBe('72.5');
  await press('kind-symptom');
  await press('form-save');
  expect(
    await sql('SELECT healthKind, measure, measureValue FROM entries'),
  ).toEqual([{healthKind: 'symptom', measure: null, measureValue: null}]);
});
