export const LIST_SCHEMA = [
  `CREATE INDEX entries_by_day ON entries (category, day)
    WHERE status = 'confirmed' AND linkedId IS NULL`,
];
