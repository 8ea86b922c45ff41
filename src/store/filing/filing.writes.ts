import type {Tables} from '../../database/repository';
import {newId} from '../../device/new-id';
import {today} from '../../domain/calendar';
import {
  detailsFor,
  type Draft,
  type Filed,
  NO_DETAILS,
  planOf,
} from '../../domain/draft';
import {detailsOfJob} from '../../domain/jobs';
import {MAX_BODY_LENGTH} from '../../domain/limits';
import type {Entry} from '../../domain/records';
import {Refusal} from '../../domain/refusal';
import {writeSession, writeTransaction} from './filing.records';

export const newEntry = (origin: Entry['origin'], text: string): Entry => ({
  ...NO_DETAILS,
  id: newId(),
  text,
  body: null,
  origin,
  category: 'note',
  confidence: 1,
  status: 'confirmed',
  question: null,
  choices: null,
  createdAt: new Date().toISOString(),
  writtenOn: today(),
  linkedId: null,
  plan: null,
});

/** The entry as the draft leaves it. A sentence from the chat is never rewritten. */
export const entryWith = (entry: Entry, draft: Draft): Entry => {
  const text = entry.origin === 'chat' ? entry.text : draft.text;
  const dateIsImplied = entry.date === null && draft.date === entry.writtenOn;
  return {
    ...entry,
    ...detailsFor(draft.category, draft),
    category: draft.category,
    date: dateIsImplied ? null : draft.date,
    text,
    body: draft.text === text ? null : draft.text,
    status: 'confirmed',
    question: null,
    choices: null,
  };
};

/** An amount is stored with its currency, so that no later change of base or wallet alters what it means. */
const currencyOf = async (
  tables: Tables,
  draft: Draft,
): Promise<string | null> => {
  if (draft.amountCents === null) {
    return draft.currency;
  }
  const wallet = await tables.wallets.get(
    draft.category === 'money' ? draft.walletId : null,
  );
  const named = wallet && !draft.unpaid ? null : draft.currency;
  return named ?? wallet?.currency ?? (await tables.profile.get()).baseCurrency;
};

/** Makes the entry and its record what the draft says, whatever they were before. */
export const writeDraft = async (
  tables: Tables,
  before: Filed,
  draft: Draft,
): Promise<Entry> => {
  if (draft.text.length > MAX_BODY_LENGTH) {
    throw new Refusal('tooLong', {most: MAX_BODY_LENGTH});
  }
  const transactionId =
    draft.category === 'money' && !draft.unpaid
      ? before.transaction?.id ?? newId()
      : null;
  const sessionId =
    draft.category === 'training' ? before.session?.id ?? newId() : null;
  const staysWork =
    draft.category === 'work' && before.entry?.category === 'work';
  const job = await tables.jobs.get(
    staysWork ? before.entry?.linkedId ?? null : null,
  );

  if (before.transaction && !transactionId) {
    await tables.transactions.remove(before.transaction.id);
  }
  if (before.session && !sessionId) {
    await tables.sessions.remove(before.session.id);
  }
  const entry: Entry = {
    ...entryWith(before.entry ?? newEntry('form', draft.text), {
      ...draft,
      currency: await currencyOf(tables, draft),
      ...(transactionId && {deadline: null}),
      ...(job && detailsOfJob(job)),
    }),
    linkedId: transactionId ?? sessionId ?? job?.id ?? null,
    plan: planOf(draft),
  };
  await tables.entries.save(entry);
  if (transactionId) {
    await writeTransaction(tables, before, draft, {
      id: transactionId,
      entryId: entry.id,
    });
  }
  if (sessionId) {
    await writeSession(tables, draft, {id: sessionId, entryId: entry.id});
  }
  return entry;
};

/** Which half of a linked pair outlives the other. */
export type Kept = 'entry' | 'record' | null;

export const removeFiled = async (
  tables: Tables,
  {entry, transaction, session}: Filed,
  kept: Kept,
): Promise<void> => {
  if (kept !== 'record') {
    if (transaction) {
      await tables.transactions.remove(transaction.id);
    } else if (session) {
      await tables.sessions.remove(session.id);
    } else if (entry?.category === 'work' && entry.linkedId) {
      await tables.jobs.remove(entry.linkedId);
    }
  }
  if (entry && kept === 'entry') {
    // Only the words stay, so that no figure shows that the totals lack. Money and Training list records alone.
    await tables.entries.save({
      ...entry,
      ...NO_DETAILS,
      category: transaction || session ? 'note' : entry.category,
      date: entry.date,
      linkedId: null,
    });
  } else if (entry) {
    await tables.entries.remove(entry.id);
  }
};
