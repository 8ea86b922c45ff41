const unlinked = (table, category) => `
  SELECT id FROM ${table} record WHERE entryId IS NOT NULL AND NOT EXISTS
    (SELECT 1 FROM entries WHERE id = record.entryId AND linkedId = record.id AND category = '${category}')
  UNION ALL
  SELECT id FROM entries WHERE category = '${category}' AND linkedId IS NOT NULL AND NOT EXISTS
    (SELECT 1 FROM ${table} WHERE id = entries.linkedId AND entryId = entries.id)`;

/** SQLite's own checks pass, and every entry and its record point at each other. */
export const expectSound = async sql => {
  expect(await sql('PRAGMA integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);
  expect(await sql('PRAGMA foreign_key_check')).toEqual([]);
  await sql(
    "INSERT INTO entry_search (entry_search, rank) VALUES ('integrity-check', 1)",
  );
  expect(await sql(unlinked('transactions', 'money'))).toEqual([]);
  expect(await sql(unlinked('sessions', 'training'))).toEqual([]);
};
