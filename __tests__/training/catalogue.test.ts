import {BUILT_IN_EXERCISES} from '../../src/domain/catalogue';
import {
  exercisesMatching,
  groupByMuscle,
} from '../../src/domain/exercise-search';
import {FIRST_PAGE} from '../../src/domain/paging';
import {MUSCLES} from '../../src/domain/records';
import {openDraft} from '../../src/store/filing/filing.drafts';
import {saveDraft} from '../../src/store/filing/filing.effects';
import {
  deleteExercise,
  deleteRoutine,
  saveExercise,
  saveRoutine,
} from '../../src/store/training/training.effects';
import {readSessions} from '../../src/store/training/training.reads';
import {addByForm, freshJournal, rowsOf, say, setNow} from '../support/journal';

let journal;
const addExercise = name =>
  saveExercise(journal, {id: null, name, muscle: 'legs'});
const sessions = async () =>
  (await readSessions(journal, {month: '2027-01', search: ''}, FIRST_PAGE))
    .rows;

beforeEach(async () => {
  setNow('2027-01-11T09:00');
  journal = await freshJournal();
});

test('the catalogue has over 60 exercises under all the muscles, found in either language', () => {
  const groups = groupByMuscle(BUILT_IN_EXERCISES, 'it');
  const found = typed =>
    exercisesMatching(BUILT_IN_EXERCISES, typed).map(({id}) => id);
  expect(groups.map(({muscle}) => muscle)).toEqual(MUSCLES);
  expect(groups.flatMap(group => group.exercises).length).toBeGreaterThan(60);
  expect(found('pull up')).toContain('pull-up');
  expect(found('piana PANCA')).toEqual(['bench-press']);
});

test('the chat knows a custom exercise by name', async () => {
  const {id} = await addExercise(' Zercher carry ');
  await say(journal, 'Zercher carry 3x8 40 kg');
  const sets = await rowsOf(journal, 'sets');
  expect(sets.map(set => set.exerciseId)).toEqual([id, id, id]);
});

test.each(['bench press', 'Panca Piana', 'zercher  carry'])(
  'the name "%s" is taken',
  async name => {
    await addExercise('Zercher carry');
    await expect(addExercise(name)).rejects.toThrow('nameTaken');
  },
);

test('a deleted exercise leaves its routines, stays in past sessions, and can come back', async () => {
  const {id} = await addExercise('Zercher carry');
  await saveRoutine(journal, {id: null, name: 'A', exerciseIds: [id, 'squat']});
  await say(journal, 'Zercher carry 3x8 40 kg');
  await deleteExercise(journal, id);

  expect(await rowsOf(journal, 'routines')).toMatchObject([
    {exerciseIds: ['squat']},
  ]);
  expect(await journal.read(tables => tables.exercises.custom())).toEqual([]);
  expect(await sessions()).toMatchObject([
    {blocks: [{exercise: {name: 'Zercher carry'}, sets: {length: 3}}]},
  ]);
  expect(await addExercise('Zercher carry')).toMatchObject({
    id,
    archived: false,
  });
});

test("a routine starts from last time's sets, and its sessions outlive it", async () => {
  const lastTime = [
    {exerciseId: 'squat', reps: 8, weightKg: 60},
    {exerciseId: 'squat', reps: 6, weightKg: 70},
  ];
  await addByForm(journal, 'training', {date: '2026-12-20', sets: lastTime});
  const routineId = await saveRoutine(journal, {
    id: null,
    name: 'Leg day',
    exerciseIds: ['lunge', 'squat'],
  });
  const {draft} = await openDraft(journal, {
    ref: null,
    start: {category: 'training', routineId},
    language: 'en',
  });
  expect(draft.sets).toEqual([
    {exerciseId: 'lunge', reps: 10, weightKg: 0},
    ...lastTime,
  ]);

  await saveDraft(journal, {ref: null, draft});
  const [before] = await sessions();
  await deleteRoutine(journal, routineId);
  expect(before.session).toMatchObject({note: 'Leg day', routineId});
  expect(await sessions()).toEqual([
    {...before, session: {...before.session, routineId: null}},
  ]);
});
