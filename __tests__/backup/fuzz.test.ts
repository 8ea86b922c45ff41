import fc from 'fast-check';

import {Refusal} from '../../src/domain/refusal';
import {freshJournal} from '../support/journal';
import {expectSound} from '../support/soundness';
import {anyJournal, fillJournal} from './any-journal';
import {
  contentsOf,
  exportFrom,
  filesOf,
  importInto,
  inspect,
  livedInJournal,
  restore,
} from './support';

const RUNS = {seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 300)};

const anyPlace = fc.noBias(fc.nat());
const byteEdit = fc.record({
  place: anyPlace,
  // A zip's directory is at its end, and is most of what the reader decides on.
  nearEnd: fc.boolean(),
  removed: fc.constantFrom(0, 1, 1, 1, 1, 4, 500),
  added: fc.uint8Array({maxLength: 1, minLength: 1}),
});

const edited = (bytes, edits) =>
  edits.reduce((before, {place, nearEnd, removed, added}) => {
    const span = nearEnd ? Math.min(220, before.length) : before.length;
    const at = before.length - 1 - (place % span);
    return Buffer.concat([
      before.subarray(0, at),
      added,
      before.subarray(at + removed),
    ]);
  }, bytes);

/** The backup if it passes the checks. Nothing but a Refusal may come of them. */
const inspectedOrNull = (journal, file) =>
  inspect(journal, file).catch(error => {
    expect(error).toBeInstanceOf(Refusal);
    return null;
  });

test('a mutated zip is refused, or gives records and bytes that are right', async () => {
  const source = await livedInJournal();
  const {zip} = await exportFrom(source);
  const right = await contentsOf(source);
  const journal = await freshJournal();
  await fc.assert(
    fc.asyncProperty(
      fc.array(byteEdit, {minLength: 1, maxLength: 2}),
      async edits => {
        const inspected = await inspectedOrNull(journal, edited(zip, edits));
        if (
          inspected &&
          (await restore(journal, inspected)).missingFiles === 0
        ) {
          expect(await contentsOf(journal)).toEqual(right);
        }
        expect(filesOf(journal).length).toBeLessThanOrEqual(1);
      },
    ),
    RUNS,
  );
});

const placesIn = value =>
  Object.entries(value).flatMap(([key, inner]) => [
    [value, key],
    ...(inner && typeof inner === 'object' ? placesIn(inner) : []),
  ]);

test('a mutated JSON is refused, or imports as a journal that exports and imports again', async () => {
  const source = await freshJournal();
  await fillJournal(source, fc.sample(anyJournal, {seed: 6, numRuns: 1})[0]);
  await source.sql("DELETE FROM exercises WHERE id NOT LIKE 'exercises-%'");
  const {json} = await exportFrom(source);
  const journal = await freshJournal();
  const oddValue = fc.constantFrom(
    undefined,
    null,
    '',
    -1,
    0.5,
    1e300,
    2 ** 53 - 1,
    true,
    [],
    {},
    '0000-01-01',
    '9'.repeat(15),
  );
  const valueEdit = fc.record({
    place: anyPlace,
    from: anyPlace,
    odd: fc.option(fc.tuple(oddValue), {freq: 2}),
  });
  const withValues = edits => {
    const backup = JSON.parse(json);
    const places = placesIn(backup);
    for (const {place, from, odd} of edits) {
      const [owner, key] = places[place % places.length];
      const [lender, lent] = places[from % places.length];
      owner[key] = odd
        ? odd[0]
        : JSON.parse(JSON.stringify(lender[lent] ?? null));
    }
    return backup;
  };
  const mutated = fc.oneof(
    fc.array(valueEdit, {minLength: 1, maxLength: 2}).map(withValues),
    byteEdit.map(edit => edited(json, [edit])),
  );
  let imports = 0;
  await fc.assert(
    fc.asyncProperty(mutated, async file => {
      const inspected = await inspectedOrNull(journal, file);
      if (inspected) {
        await restore(journal, inspected);
        await expectSound(journal.sql);
        await importInto(journal, (await exportFrom(journal)).json);
        imports++;
      }
    }),
    RUNS,
  );
  expect(imports).toBeGreaterThan(0);
});
