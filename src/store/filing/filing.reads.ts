import type {Tables} from '../../database/repository';
import type {Category} from '../../domain/categories';
import {type Filed, type FiledRef, NOTHING_FILED} from '../../domain/draft';
import type {Entry} from '../../domain/records';

const linksOf = (entries: Entry[], category: Category): string[] =>
  entries.flatMap(entry =>
    entry.category === category && entry.linkedId ? [entry.linkedId] : [],
  );

/** Each entry with its record, in a fixed number of queries. */
export const withRecords = async (
  tables: Tables,
  entries: Entry[],
): Promise<(Filed & {entry: Entry})[]> => {
  const transactionIds = linksOf(entries, 'money');
  const sessionIds = linksOf(entries, 'training');
  const [transactions, attachments, sessions, sets] = await Promise.all([
    tables.transactions.getMany(transactionIds),
    tables.attachments.ofTransactions(transactionIds),
    tables.sessions.getMany(sessionIds),
    tables.sets.ofSessions(sessionIds),
  ]);
  return entries.map(entry => {
    const [money] = linksOf([entry], 'money');
    const [training] = linksOf([entry], 'training');
    return {
      entry,
      transaction: transactions.find(({id}) => id === money) ?? null,
      attachments: attachments.filter(it => it.transactionId === money),
      session: sessions.find(({id}) => id === training) ?? null,
      sets: sets.filter(({sessionId}) => sessionId === training),
    };
  });
};

export const readFiled = async (
  tables: Tables,
  ref: FiledRef,
): Promise<Filed> => {
  if ('transactionId' in ref) {
    const transaction = await tables.transactions.need(ref.transactionId);
    return {
      ...NOTHING_FILED,
      transaction,
      entry: await tables.entries.get(transaction.entryId),
      attachments: await tables.attachments.ofTransactions([transaction.id]),
    };
  }
  if ('sessionId' in ref) {
    const session = await tables.sessions.need(ref.sessionId);
    return {
      ...NOTHING_FILED,
      session,
      entry: await tables.entries.get(session.entryId),
      sets: await tables.sets.ofSessions([session.id]),
    };
  }
  const entry = await tables.entries.need(ref.entryId);
  const [filed] = await withRecords(tables, [entry]);
  return filed ?? NOTHING_FILED;
};
