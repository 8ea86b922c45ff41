import type {Attachment} from '../../domain/records';
import type {Sql} from '../driver';
import {ANY_OF, defineTable, type Table} from '../table';

export interface AttachmentTable extends Table<Attachment> {
  ofTransactions(transactionIds: string[]): Promise<Attachment[]>;
  /** Those of the paths that no record names. */
  unnamed(paths: string[]): Promise<string[]>;
}

const attachmentRows = defineTable<Attachment>({
  name: 'attachments',
  columns: {
    id: 'plain',
    transactionId: 'plain',
    kind: 'plain',
    localUri: 'plain',
    fileName: 'plain',
    sizeBytes: 'plain',
    addedAt: 'plain',
  },
});

export const attachmentTable = (sql: Sql): AttachmentTable => {
  const rows = attachmentRows(sql);
  return {
    ...rows,
    ofTransactions: async ids =>
      ids.length === 0
        ? []
        : rows.select(`WHERE transactionId IN ${ANY_OF} ORDER BY seq`, [
            JSON.stringify(ids),
          ]),
    unnamed: async paths => {
      const strays = await sql<{value: string}>(
        `SELECT value FROM json_each(?)
         WHERE NOT EXISTS (SELECT 1 FROM attachments WHERE localUri = value)`,
        [JSON.stringify(paths)],
      );
      return strays.map(({value}) => value);
    },
  };
};
