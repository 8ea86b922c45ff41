import {draftOfEntry} from '../../src/domain/draft';
import {FIRST_PAGE, PAGE_SIZE} from '../../src/domain/paging';
import {tempoOf} from '../../src/domain/workouts';
import {deleteFiled, saveDraft} from '../../src/store/filing/filing.effects';
import {
  readLastSets,
  readSessions,
  readTrainingTotals,
} from '../../src/store/training/training.reads';
import {addByForm, freshJournal, say, setNow} from '../support/journal';

const squat = (reps, weightKg) => ({exerciseId: 'squat', reps, weightKg});

const notesIn = async (journal, search = '') => {
  const scope = {month: '2027-01', search};
  const {rows} = await readSessions(journal, scope, FIRST_PAGE);
  return rows.map(({session}) => session.note);
};

let journal;
const train = values => addByForm(journal, 'training', values);

beforeEach(async () => {
  setNow('2027-01-11T09:00');
  journal = await freshJournal();
});

test("a month lists and totals the chat's sessions and the form's, newest first", async () => {
  await say(journal, '40-minute run in the park');
  await train({text: 'Last', date: '2027-01-31', distanceM: 5200});
  await train({
    text: 'First',
    date: '2027-01-01',
    durationSec: 600,
    sets: [squat(8, 60), squat(5, 62.5), squat(20, 0)],
  });
  await train({date: '2026-12-31', durationSec: 60, sets: [squat(1, 100)]});

  expect(await notesIn(journal)).toEqual([
    'Last',
    '40-minute run in the park',
    'First',
  ]);
  expect(await readTrainingTotals(journal, '2027-01')).toEqual({
    sessions: 3,
    durationSec: 3000,
    distanceM: 5200,
    volumeKg: 792.5,
  });
});

test('pages hold every session once', async () => {
  for (let count = 0; count < PAGE_SIZE + 3; count++) {
    await train({text: String(count)});
  }
  const scope = {month: '2027-01', search: ''};
  const first = await readSessions(journal, scope, FIRST_PAGE);
  const second = await readSessions(journal, scope, first.next);
  const ids = [...first.rows, ...second.rows].map(row => row.session.id);
  expect([new Set(ids).size, ids.length, second.next]).toEqual([43, 43, null]);
});

test('a search looks in every month, by note and by exercise in either language', async () => {
  const bench = {exerciseId: 'bench-press', reps: 8, weightKg: 60};
  await train({text: 'Push day', date: '2025-03-01', sets: [bench]});
  const entryId = await train({text: 'Velocità in pista', date: '2026-05-01'});
  await deleteFiled(journal, {ref: {entryId}, kept: 'record'});

  expect(await notesIn(journal, 'PANCA piana')).toEqual(['Push day']);
  expect(await notesIn(journal, 'bench')).toEqual(['Push day']);
  expect(await notesIn(journal, 'velocita')).toEqual(['Velocità in pista']);
  expect(await notesIn(journal, '%"')).toEqual([]);
});

test('a session whose note was rewritten is still found by its sentence', async () => {
  const entry = await say(journal, '40-minute run in the park');
  await saveDraft(journal, {
    ref: {entryId: entry.id},
    draft: {...draftOfEntry(entry), text: 'Easy'},
  });
  expect(await notesIn(journal, 'park')).toEqual(['Easy']);
});

test('last time is the latest earlier session with that exercise, never the edited one', async () => {
  await train({date: '2027-01-04', sets: [squat(8, 60), squat(6, 65)]});
  await train({date: '2026-12-01', sets: [squat(10, 40)]});
  await train({date: '2027-01-06', durationSec: 600});
  const morning = await train({date: '2027-01-08', sets: [squat(5, 70)]});
  const evening = await train({date: '2027-01-08', sets: [squat(3, 80)]});
  const last = (date, editedId = null) =>
    readLastSets(journal, {exerciseId: 'squat', date, editedId});

  expect(await last('2027-01-11')).toEqual([squat(3, 80)]);
  expect(await last('2027-01-08')).toEqual([squat(3, 80)]);
  expect(await last('2027-01-08', evening)).toEqual([squat(5, 70)]);
  expect(await last('2027-01-11', evening)).toEqual([squat(5, 70)]);
  expect(await last('2027-01-08', morning)).toEqual([
    squat(8, 60),
    squat(6, 65),
  ]);
  expect(await last('2026-11-30')).toEqual([]);
});

test.each([
  ['Run', 1650, 5000, {seconds: 330, perMetres: 1000}],
  ['Giro in bici', 3600, 15000, {kmPerHour: 15}],
  ['', 3600, 30000, {kmPerHour: 30}],
  ['Nuotata', 1250, 1000, {seconds: 125, perMetres: 100}],
  ['Run', null, 5000, null],
  ['Run', 600, 0, null],
])(
  '"%s" in %s s over %s m has the tempo %j',
  (note, durationSec, distanceM, tempo) =>
    expect(tempoOf({note, durationSec, distanceM})).toEqual(tempo),
);
