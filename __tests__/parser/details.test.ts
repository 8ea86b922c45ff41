import {CATALOGUE} from '../../src/domain/catalogue';
import {read} from './read';

describe('exercises', () => {
  const setsOf = (text: string): unknown[] =>
    read(text, {
      customExercises: [{id: 'own', name: 'Zercher carry'}],
    }).sets.map(Object.values);

  test('the catalogue has more than 60, each with its own id', () => {
    expect(new Set(CATALOGUE.map(({id}) => id)).size).toBe(CATALOGUE.length);
    expect(CATALOGUE.length).toBeGreaterThan(60);
  });

  test('each is known by both of its names', () => {
    const missed = CATALOGUE.flatMap(({id, en, it}) =>
      [en, it].filter(
        name => read(`${name} 1x8 20kg`).sets[0]?.exerciseId !== id,
      ),
    );
    expect(missed).toEqual([]);
  });

  test.each([
    [
      'bench 2x8 60kg',
      [
        ['bench-press', 8, 60],
        ['bench-press', 8, 60],
      ],
    ],
    [
      '1x5 squat 100kg, 1x8 rows 40kg',
      [
        ['squat', 5, 100],
        ['barbell-row', 8, 40],
      ],
    ],
    [
      'stacco 1x3 140 e trazioni 1x10',
      [
        ['deadlift', 3, 140],
        ['pull-up', 10, 0],
      ],
    ],
    ['50 push-ups', [['push-up', 50, 0]]],
    ['zercher carry 1x10 with 135 lbs', [['own', 10, 61.2]]],
    ['gym, one set of 12 at 30 kg', [[null, 12, 30]]],
  ])('%s', (text, sets) => {
    expect(setsOf(text)).toEqual(sets);
  });
});

test.each([
  ['send the quote to Acme by Friday', 'Acme'],
  ['preventivo per Rossi 450 euro', 'Rossi'],
  ['meeting with client Niccolò Bertolini tomorrow', 'Niccolò Bertolini'],
  ['send the quote to the client by Friday', null],
])('the client of "%s" is %s', (text, client) => {
  expect(read(text)).toMatchObject({category: 'work', client});
});

test.each([
  [
    'want to save 5000 euros by June',
    {
      targetKind: 'amount',
      amountCents: 500000,
      deadline: '2027-06-30',
      type: null,
    },
  ],
  ['goal: run 10 km', {targetKind: 'distance', distanceM: 10000}],
  [
    'voglio meditare 20 ore entro aprile',
    {targetKind: 'duration', durationSec: 72000},
  ],
  ['I want to learn Spanish', {targetKind: 'percent'}],
])('the goal "%s"', (text, expected) => {
  expect(read(text)).toMatchObject({category: 'goals', ...expected});
});

test.each([
  ['weight 72.5', 'weight', 72.5, 'kg', null],
  ['mi sono pesata sessantaquattro chili e due', 'weight', 64.2, 'kg', null],
  ['weighed in at 11 stone 4', 'weight', 158, 'lb', null],
  ['bp 120/80', 'pressure', 120, 'mmHg', 80],
  [
    'blood pressure one twenty eight over eighty two',
    'pressure',
    128,
    'mmHg',
    82,
  ],
  ['pressione 140 su 85', 'pressure', 140, 'mmHg', 85],
  ['febbre a 38 e mezzo', 'temperature', 38.5, '°C', null],
  ['fever 101.3', 'temperature', 101.3, '°F', null],
  ['glicemia 118', 'glucose', 118, 'mg/dL', null],
  ['blood sugar 5.6', 'glucose', 5.6, 'mmol/L', null],
])(
  'the reading "%s"',
  (text, measure, measureValue, measureUnit, diastolic) => {
    expect(read(text)).toMatchObject({
      category: 'health',
      healthKind: 'measurement',
      amountCents: null,
      measure,
      measureValue,
      measureUnit,
      diastolic,
    });
  },
);

test.each([
  ['dentist on Monday', 'visit'],
  ['presa la tachipirina', 'medicine'],
  ['terrible headache', 'symptom'],
  ['slept 7 hours', 'sleep'],
])('"%s" is a %s', (text, healthKind) => {
  expect(read(text)).toMatchObject({category: 'health', healthKind});
});

test.each([
  ['I felt so happy at the wedding', 5],
  ['oggi sono triste', 2],
  ['I was not happy with the film', null],
  ['happy and sad to see my friend leave', null],
  ['we went to the beach', null],
])('the mood of "%s" is %s', (text, mood) => {
  expect(read(text)).toMatchObject({category: 'life', mood});
});

test.each([
  ['worked 3 hours on the site', true],
  ['lavorato 3 ore', true],
  ['retouching pics 1h20', true],
  ['finished the report', true],
  ['finish the report by Friday', false],
  ['finire il report, 2 ore', false],
  ['meeting tomorrow, 2 hours', false],
  ['2 hour workshop at 3pm', false],
  ["haven't finished the report", false],
  ['sent the draft, need to send the invoice', false],
  ['the client asked for a new logo', false],
])('"%s" is done: %s', (text, done) => {
  expect(read(text, {category: 'work'}).done).toBe(done);
});

test('only work is ever done', () => {
  expect(read('ran for 30 minutes').done).toBe(false);
});

test.each([
  ['2 ore cliente Bianchi', 'Bianchi'],
  ['sito del cliente Rossi', 'Rossi'],
  ['riunione col cliente Conti', 'Conti'],
  ['cliente nuovo da richiamare', null],
])('the client of "%s" is %s', (text, client) => {
  expect(read(text, {language: 'it'}).client).toBe(client);
});

test.each([
  ['shift 7am-3pm', 8 * 3600],
  ['worked 8 to 11:45 pm', 3.75 * 3600],
  ['corsa dalle sette alle otto meno dieci', 50 * 60],
  ['ran 5k in 24.30', 24.5 * 60],
  ['corsa 10 km in 48:12 passo 4:49', 48 * 60 + 12],
])('"%s" lasts %s seconds', (text, durationSec) => {
  expect(read(text).durationSec).toBe(durationSec);
});

test.each([
  ['hour on the bike', {durationSec: 3600}],
  ['mile in 6:02', {distanceM: 1609, durationSec: 362}],
  ['I swam for 25 minutes and cycled for 20', {durationSec: 2700}],
  ["pedalato 22 km all'andata e 22 al ritorno", {distanceM: 44000}],
  ["pedalato un'ora e quaranta lungo il fiume", {durationSec: 6000}],
  ['I sat at the window all evening', {date: null}],
  ['anxiety 6/10', {date: null}],
  ['orthodontist thurs half 3', {date: '2027-03-11', amountCents: null}],
  ['card minimum 47 due 21st march', {deadline: '2027-03-21'}],
  ['dentist on the 31st', {date: '2027-03-31', measure: null}],
  ['rent 80 on the 1st', {amountCents: 8000}],
  ['weighed 12st 4', {measure: 'weight', measureValue: 172}],
  ['Friday 19th dinner with Anna', {date: '2027-03-19'}],
  ['rent due 28th', {deadline: '2027-03-28'}],
  ['paper deadline 15.5', {deadline: '2027-05-15'}],
  ['took 240 euro in fares today', {date: '2027-03-10'}],
])('%s', (text, expected) => {
  expect(read(text)).toMatchObject(expected);
});
