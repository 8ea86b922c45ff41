import {fireEvent, screen} from '@testing-library/react-native';

import {launch, press, settle} from '../support/app';

const deadline = () => screen.getByTestId('field-deadline');

const type = async text => {
  fireEvent.changeText(deadline(), text);
  await settle();
  fireEvent(deadline(), 'blur');
  await settle();
};

const pick = async label => {
  fireEvent.press(
    screen.getByLabelText(/calendar.*Deadline|Deadline.*calendar/),
  );
  fireEvent.press(screen.getByText(label));
  await settle();
};

test('“No date” clears text that is no day, and it does not come back', async () => {
  const {sql} = await launch();
  await press('tab-categories');
  await press('tile-work');
  await press('category-add');
  fireEvent.changeText(await screen.findByTestId('field-text'), 'Call Rossi');

  await type('99/99');
  await press('form-save');
  await type('88/88');
  expect(deadline().props.value).toBe('88/88');
  await pick('No date');
  expect(deadline().props.value).toBe('');

  await type('99/99');
  await pick('Today');
  await pick('No date');
  expect(deadline().props.value).toBe('');
  await press('form-save');
  expect(await sql('SELECT deadline FROM entries')).toEqual([{deadline: null}]);
});
