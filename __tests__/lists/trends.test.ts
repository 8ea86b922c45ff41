import {linesOf, trendOf} from '../../src/domain/health';
import {readTrends} from '../../src/store/lists/summaries.reads';
import {addByForm, freshJournal} from '../support/journal';

const reading = (day, measureValue, measureUnit, diastolic = null) => ({
  day,
  measureValue,
  measureUnit,
  diastolic,
});

test.each([
  ['weight', 165, 'lb', 'kg', 74.8],
  ['weight', 70, 'kg', 'lb', 154.3],
  ['temperature', 98.6, '°F', '°C', 37],
  ['temperature', 39, '°C', '°F', 102.2],
  ['glucose', 5.5, 'mmol/L', 'mg/dL', 99.1],
  ['glucose', 126, 'mg/dL', 'mmol/L', 7],
])(
  '%s of %d %s is drawn in the latest unit, %s',
  (measure, value, from, to, converted) => {
    const {first} = trendOf(measure, [
      reading('2027-01-02', 50, to),
      reading('2027-01-01', value, from),
    ]);
    expect(first).toMatchObject({measureValue: converted, measureUnit: to});
  },
);

test('blood pressure has two lines on one scale, spaced by date', () => {
  const trend = trendOf('pressure', [
    reading('2027-01-05', 120, 'mmHg', 80),
    reading('2027-01-02', 130, 'mmHg'),
    reading('2027-01-01', 180, 'mmHg', 90),
  ]);
  expect(trend.change).toBe(-60);
  expect(linesOf(trend)).toEqual([
    [
      {x: 0, y: 1},
      {x: 0.25, y: 0.5},
      {x: 1, y: 0.4},
    ],
    [
      {x: 0, y: 0.1},
      {x: 1, y: 0},
    ],
  ]);
});

test('a single reading is a dot in the middle', () => {
  const trend = trendOf('weight', [reading('2027-01-01', 70, 'kg')]);
  expect(linesOf(trend)).toEqual([[{x: 0.5, y: 0.5}]]);
});

test('a trend reaches back past the month, and not beyond its end', async () => {
  const journal = await freshJournal();
  for (const [date, measureValue] of [
    ['2027-02-01', 69],
    ['2027-01-31', 70],
    ['2025-06-01', 75],
  ]) {
    await addByForm(journal, 'health', {
      healthKind: 'measurement',
      measure: 'weight',
      measureUnit: 'kg',
      measureValue,
      date,
    });
  }
  const trends = await readTrends(journal, {
    month: '2027-01',
    today: '2027-02-10',
  });
  expect(
    trends.map(({readings}) => readings.map(it => it.measureValue)),
  ).toEqual([[75, 70]]);
});
