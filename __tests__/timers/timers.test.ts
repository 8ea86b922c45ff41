import {today} from '../../src/domain/calendar';
import {blankDraft} from '../../src/domain/draft';
import {elapsedSec, formatClock} from '../../src/domain/timers';
import {saveDraft} from '../../src/store/filing/filing.effects';
import {
  addTimer,
  changeTimer,
  giveTimeBack,
} from '../../src/store/timers/timers.effects';
import {freshJournal, rowsOf, setNow} from '../support/journal';
import {nodeDriver} from '../support/node-driver';

const at = time => setNow(`2027-01-11T${time}`);

/** A timer started at nine. */
const started = async (...driver) => {
  at('09:00');
  const journal = await freshJournal(...driver);
  const id = await addTimer(journal, ' Run ');
  const read = () => journal.read(tables => tables.timers.need(id));
  return {
    journal,
    id,
    read,
    act: action => changeTimer(journal, {id, action}),
    elapsed: async () => elapsedSec(await read(), Date.now()),
  };
};

test('a pause folds the running time in, and a start counts on from it', async () => {
  const {act, elapsed} = await started();
  at('09:02');
  expect(await act('pause')).toMatchObject({
    name: 'Run',
    state: 'paused',
    startedAt: null,
    accumulatedSec: 120,
  });
  at('09:30');
  expect(await elapsed()).toBe(120);
  await act('start');
  at('09:31');
  await act('start');
  at('09:33');
  expect(await elapsed()).toBe(300);
  expect(await act('reset')).toMatchObject({state: 'idle', accumulatedSec: 0});
});

test('a clock that is set back takes no time away', async () => {
  const {act, elapsed} = await started();
  at('09:02');
  await act('pause');
  await act('start');
  at('08:00');
  expect(await elapsed()).toBe(120);
  expect((await act('pause')).accumulatedSec).toBe(120);
});

test('a saved form keeps the time that it was handed', async () => {
  const {journal, id, act, elapsed} = await started();
  at('09:40');
  const {handedOverSec: durationSec} = await act('handOver');
  const draft = {...blankDraft('training', today()), durationSec};
  await saveDraft(journal, {ref: null, draft, timerId: id});
  await giveTimeBack(journal);
  expect(await elapsed()).toBe(0);
  expect(await rowsOf(journal, 'sessions')).toMatchObject([
    {durationSec: 2400},
  ]);
});

test('a form left unsaved gives the time back, once', async () => {
  const {journal, act, read, elapsed} = await started();
  at('09:40');
  await act('handOver');
  expect(await elapsed()).toBe(0);
  await Promise.all([giveTimeBack(journal), giveTimeBack(journal)]);
  expect(await read()).toMatchObject({
    state: 'paused',
    accumulatedSec: 2400,
    handedOverSec: 0,
  });
});

test('with nothing to give back, nothing is written', async () => {
  const driver = nodeDriver();
  const execute = jest.fn(driver.execute);
  const {journal} = await started({...driver, execute});
  execute.mockClear();
  expect(await giveTimeBack(journal)).toBe(false);
  expect(execute.mock.calls.map(([sql]) => sql.split(' ')[0])).toEqual([
    'SELECT',
  ]);
});

test.each([
  [0, '00:00'],
  [307, '05:07'],
  [3600, '1:00:00'],
  [360_061, '100:01:01'],
])('%i seconds read %s', (seconds, clock) =>
  expect(formatClock(seconds)).toBe(clock),
);
