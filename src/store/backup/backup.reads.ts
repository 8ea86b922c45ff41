import type {Tables} from '../../database/repository';
import {TABLE_NAMES, type TableName} from '../../domain/backup/format';

export type Counts = Record<TableName, number>;

export const countRecords = async (tables: Tables): Promise<Counts> => {
  const counts = {} as Counts;
  for (const name of TABLE_NAMES) {
    counts[name] = await tables[name].count();
  }
  return counts;
};
