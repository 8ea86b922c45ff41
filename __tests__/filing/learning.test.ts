import {answerCategory} from '../../src/store/chat/chat.effects';
import {resetLearning} from '../../src/store/learning/learning.effects';
import {edit} from '../support/editing';
import {freshJournal, rowsOf, say, setNow} from '../support/journal';

let journal;
beforeEach(async () => {
  setNow('2027-01-11T09:00');
  journal = await freshJournal();
});

const subcategoryOf = async sentence => {
  const {linkedId} = await say(journal, sentence);
  return (await journal.read(tables => tables.transactions.need(linkedId)))
    .subcategory;
};

const correct = async (sentence, categoryName, subcategory) =>
  edit(journal, (await say(journal, sentence)).id, {categoryName, subcategory});

test("the app's own guesses teach nothing", async () => {
  await say(journal, 'coffee 2 euros');
  expect(await rowsOf(journal, 'lexicon')).toEqual([]);
});

test('confirming a subcategory increments its row', async () => {
  await correct('coffee 2 euros', 'food', 'coffee');
  await correct('coffee 3 euros', 'food', 'coffee');
  expect(await rowsOf(journal, 'lexicon')).toContainEqual(
    expect.objectContaining({word: 'coffee', subcategory: 'coffee', uses: 2}),
  );
});

test('a correction teaches the name and the distinctive words, until a reset', async () => {
  await correct('Spent 9 euros at Zorblàx yesterday', 'leisure', 'Board games');
  expect(
    (await rowsOf(journal, 'lexicon')).map(({word}) => word).sort(),
  ).toEqual(['board games', 'zorblax']);
  expect(await subcategoryOf('ZORBLAX 4 euros')).toBe('Board games');
  expect(await subcategoryOf('board  games 30 euros')).toBe('Board games');
  expect(await subcategoryOf('spent 4 euros on antizorblaxine')).toBeNull();
  await resetLearning(journal);
  expect(await subcategoryOf('spent 4 euros on zorblax')).toBeNull();
});

test('the latest correction wins over older ones and the built-in lexicon', async () => {
  await correct('coffee 2 euros', 'work', 'Office');
  await correct('coffee 2 euros', 'work', 'Office');
  setNow('2027-01-12T09:00');
  await correct('coffee 2 euros', 'food', 'snacks');
  expect(await subcategoryOf('coffee 2 euros')).toBe('snacks');
});

test('a category answer is in effect at once, but never hides a payment', async () => {
  const {id} = await say(journal, 'zorblax');
  await answerCategory(journal, {
    entryId: id,
    category: 'health',
    language: 'en',
  });
  expect(await say(journal, 'zorblax')).toMatchObject({
    category: 'health',
    status: 'confirmed',
  });
  expect(await say(journal, 'paid 12 euros for zorblax')).toMatchObject({
    category: 'money',
    status: 'confirmed',
  });
});

test('a word taught as Money makes no transaction without an amount', async () => {
  await correct('spent 9 euros on zorblax', 'food', 'snacks');
  expect((await say(journal, 'zorblax')).linkedId).toBeNull();
});

test('mending an amount does not confirm the guessed subcategory', async () => {
  const {id} = await say(journal, 'pizza with Marco in Milan 25');
  await edit(journal, id, {amountCents: 2600});
  expect(await rowsOf(journal, 'lexicon')).toEqual([]);
});

test('one learned word does not drag away sentences that are plainly about something else', async () => {
  await edit(journal, (await say(journal, 'Lunch with Marco in Milan')).id, {
    category: 'work',
  });
  const filed = [];
  for (const sentence of [
    'lunch',
    'ran 5 km with Marco',
    'doctor in Milan tomorrow',
    'Lovely lunch with Mum and the kids',
  ]) {
    filed.push((await say(journal, sentence)).category);
  }
  expect(filed).toEqual(['work', 'training', 'health', 'life']);
});
