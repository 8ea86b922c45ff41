import {NO_DETAILS} from '../../src/domain/draft';
import {standingOf} from '../../src/domain/goals';
import {addProgress} from '../../src/store/lists/lists.effects';
import {addByForm, freshJournal, rowsOf, setNow} from '../support/journal';

const standing = goal => standingOf({...NO_DETAILS, ...goal});

test('a goal that names no kind takes it from the figure it has', () => {
  expect(standing({durationSec: 600})).toMatchObject({
    kind: 'duration',
    target: 600,
  });
  expect(standing({})).toMatchObject({kind: 'percent', target: 100});
});

test('a goal a cent short is not at 100%, and one with no target is never reached', () => {
  expect(
    standing({targetKind: 'amount', amountCents: 500_000, progress: 499_999}),
  ).toMatchObject({percent: 99, left: 1, reached: false});
  expect(standing({targetKind: 'distance', progress: 5})).toMatchObject({
    percent: 0,
    reached: false,
  });
});

describe('adding progress', () => {
  const goalWith = async values => {
    setNow('2027-01-11T09:00');
    const journal = await freshJournal();
    const entryId = await addByForm(journal, 'goals', {text: 'x', ...values});
    const add = async added => {
      await addProgress(journal, {entryId, added});
      return (await rowsOf(journal, 'entries'))[0];
    };
    return {journal, add};
  };

  test('marks the goal reached at its target, and moves no money', async () => {
    const {journal, add} = await goalWith({
      targetKind: 'amount',
      amountCents: 10_000,
      currency: 'USD',
    });
    expect(await add(6000)).toMatchObject({progress: 6000, doneOn: null});
    expect(await add(4500)).toMatchObject({
      progress: 10_500,
      currency: 'USD',
      doneOn: '2027-01-11',
    });
    expect(await rowsOf(journal, 'transactions')).toEqual([]);
  });

  test('stops a percentage at 100', async () => {
    const {add} = await goalWith({progress: 90});
    expect(await add(25)).toMatchObject({progress: 100, doneOn: '2027-01-11'});
  });

  test('loses neither of two additions made at once', async () => {
    const {add} = await goalWith({distanceM: 10_000});
    const [, last] = await Promise.all([add(1000), add(2000)]);
    expect(last.progress).toBe(3000);
  });
});
