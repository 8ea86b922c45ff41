import {openAsync} from '@op-engineering/op-sqlite';

import {claimDatabase} from '../device/database-claim';
import {JOURNAL_FOLDER, prepareJournalFolder} from '../device/journal-folder';
import type {SqlDriver, SqlValue} from './driver';

export const openDriver = async (): Promise<SqlDriver> => {
  await claimDatabase();
  await prepareJournalFolder();
  const database = await openAsync({
    name: 'journal.sqlite',
    ...(JOURNAL_FOLDER && {location: JOURNAL_FOLDER}),
  });
  return {
    execute: async <Row>(sql: string, params?: SqlValue[]): Promise<Row[]> => {
      const bound = params?.length ? params : undefined;
      return (await database.execute(sql, bound)).rows as Row[];
    },
    close: () => database.closeAsync(),
  };
};
