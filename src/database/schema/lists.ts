export const LIST_SCHEMA = [
  `CREATE INDEX entries_by_day ON entries (category, day)
    WHERE status = 'confirmed' AND linkedId IS NULL`,
  `CREATE INDEX entries_by_due
    ON entries (category, coalesce(deadline, iif(day > writtenOn, day, NULL)))
    WHERE status = 'confirmed' AND doneOn IS NULL
      AND (category = 'note' OR category = 'goals' OR category = 'health')`,
  `CREATE INDEX entries_by_tick ON entries (category, doneOn)
    WHERE doneOn IS NOT NULL AND (category = 'note' OR category = 'goals')`,
  'CREATE INDEX entries_pinned ON entries (day) WHERE pinned',
  'CREATE INDEX entries_starred ON entries (day) WHERE starred',
  `CREATE INDEX entries_by_measure ON entries (measure, day)
    WHERE measureValue IS NOT NULL`,
];
