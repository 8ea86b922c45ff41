import {sweepFiles} from '../../src/store/attachments/attachments.effects';
import {addByForm, freshJournal} from '../support/journal';
import {nodeDriver} from '../support/node-driver';

test('a sweep of some paths looks up only those, and spares the named and the rest', async () => {
  const driver = nodeDriver();
  const execute = jest.spyOn(driver, 'execute');
  const journal = await freshJournal(driver);
  const [named, stray, other] = ['a', 'b', 'c'].map(
    name => `attachments/${name}.pdf`,
  );
  for (const path of [named, stray, other]) {
    await journal.files.append(path, 'pdf');
  }
  await addByForm(journal, 'money', {
    amountCents: 100,
    attachments: [
      {kind: 'pdf', localUri: named, fileName: 'a.pdf', sizeBytes: 3},
    ],
  });

  execute.mockClear();
  await sweepFiles(journal, {among: [named, stray]});
  expect((await journal.files.list('attachments')).sort()).toEqual([
    named,
    other,
  ]);
  const [query, params] = execute.mock.calls.find(([sql]) =>
    sql.includes('attachments'),
  );
  const plan = await driver.execute(`EXPLAIN QUERY PLAN ${query}`, params);
  expect(plan.map(({detail}) => detail).join()).toMatch(/SEARCH attachments/);
});
