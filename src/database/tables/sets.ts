import type {SetLog} from '../../domain/records';
import type {Sql} from '../driver';
import {ANY_OF, defineTable, type Table} from '../table';

export interface SetTable extends Table<SetLog> {
  ofSessions(sessionIds: string[]): Promise<SetLog[]>;
  removeOfSession(sessionId: string): Promise<void>;
}

const setRows = defineTable<SetLog>({
  name: 'sets',
  columns: {
    id: 'plain',
    sessionId: 'plain',
    exerciseId: 'plain',
    order: 'plain',
    reps: 'plain',
    weightKg: 'plain',
  },
});

export const setTable = (sql: Sql): SetTable => {
  const rows = setRows(sql);
  return {
    ...rows,
    ofSessions: async ids =>
      ids.length === 0
        ? []
        : rows.select(`WHERE sessionId IN ${ANY_OF} ORDER BY "order"`, [
            JSON.stringify(ids),
          ]),
    removeOfSession: async id => {
      await sql('DELETE FROM sets WHERE sessionId = ?', [id]);
    },
  };
};
