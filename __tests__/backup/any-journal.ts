import fc from 'fast-check';

import {shiftDay} from '../../src/domain/calendar';
import {CATEGORIES} from '../../src/domain/categories';
import {MAX_AMOUNT_CENTS} from '../../src/domain/limits';
import {rateFromScaled} from '../../src/domain/money';
import * as records from '../../src/domain/records';
import {newAttachmentPath} from '../../src/store/attachments/attachments.effects';

const oneOf = list => fc.constantFrom(...list);
const maybe = value => fc.option(value, {freq: 2});
const between = (min, max) => fc.integer({min, max});
const text = fc.oneof(
  fc.string({unit: 'grapheme'}),
  oneOf(['"]},\n\\', '\u2028\ufeff\ufffd', '__proto__']),
);
const day = between(0, 40_000).map(days => shiftDay('1950-01-01', days));
const instant = between(0, 4e12).map(time => new Date(time).toISOString());
const amount = between(1, MAX_AMOUNT_CENTS);
const rate = fc.bigInt(1n, 10n ** 15n).map(rateFromScaled);
const currency = oneOf(['EUR', 'USD', 'JPY']);
const category = oneOf(CATEGORIES);
const flag = fc.boolean();
const count = between(0, 100_000);
const tenths = count.map(it => it / 10);

// Every table has rows 0 to 2, so a reference is a choice among three.
const ROWS = 3;
const idOf = (table, row) => `${table}-${row}`;
const into = table => between(0, ROWS - 1).map(row => idOf(table, row));

const FIELDS = {
  wallets: {
    name: text,
    kind: oneOf(records.WALLET_KINDS),
    currency,
    openingCents: between(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS),
    rateToBase: rate,
    archived: flag,
  },
  exercises: {
    name: text,
    muscle: oneOf(records.MUSCLES),
    custom: flag,
    archived: flag,
  },
  routines: {name: text, exerciseIds: fc.array(into('exercises'))},
  jobs: {
    title: text,
    client: text,
    currency,
    costCents: count,
    earningsCents: amount,
    progress: between(0, 100),
    deadline: maybe(day),
    status: oneOf(['open', 'done']),
    doneOn: day,
  },
  subscriptions: {
    name: text,
    amountCents: amount,
    walletId: into('wallets'),
    subcategory: maybe(text),
    frequency: oneOf(records.FREQUENCIES),
    startDate: day,
    nextDue: oneOf(['2999-01-31']),
    active: flag,
  },
  entries: {
    text,
    body: maybe(text),
    origin: oneOf(['chat', 'form']),
    category,
    confidence: fc.double({min: 0, max: 1, noNaN: true}),
    question: maybe(oneOf(records.QUESTIONS)),
    choices: maybe(fc.array(category)),
    plan: maybe(
      fc.record(
        {
          type: oneOf(records.TRANSACTION_TYPES),
          categoryName: text,
          subcategory: maybe(text),
          walletId: maybe(oneOf(['gone'])),
        },
        {noNullPrototype: true},
      ),
    ),
    createdAt: instant,
    writtenOn: day,
    date: maybe(day),
    deadline: maybe(day),
    durationSec: maybe(count),
    distanceM: maybe(count),
    amountCents: maybe(amount),
    currency: maybe(currency),
    mood: maybe(between(1, 5)),
    pinned: flag,
    starred: flag,
    doneOn: maybe(day),
    targetKind: maybe(oneOf(records.TARGET_KINDS)),
    progress: maybe(count),
    client: maybe(text),
    jobId: maybe(into('jobs')),
    healthKind: maybe(oneOf(records.HEALTH_KINDS)),
    measure: maybe(oneOf(Object.keys(records.MEASURE_UNITS))),
    measureUnit: maybe(oneOf(Object.values(records.MEASURE_UNITS).flat())),
    measureValue: maybe(tenths),
    diastolic: maybe(count),
  },
  transactions: {
    type: oneOf(records.TRANSACTION_TYPES),
    amountCents: amount,
    toAmountCents: amount,
    categoryName: text,
    subcategory: maybe(text),
    date: day,
    note: text,
    subscriptionId: maybe(into('subscriptions')),
    jobId: maybe(into('jobs')),
    rateToBase: rate,
  },
  attachments: {
    transactionId: into('transactions'),
    kind: oneOf(records.ATTACHMENT_KINDS),
    fileName: text,
    addedAt: instant,
    bytes: fc.uint8Array({maxLength: 2000, size: 'max'}),
  },
  sessions: {
    date: day,
    durationSec: maybe(count),
    distanceM: maybe(count),
    note: text,
    routineId: maybe(into('routines')),
  },
  sets: {
    sessionId: into('sessions'),
    exerciseId: maybe(into('exercises')),
    order: count,
    reps: count,
    weightKg: tenths,
  },
  lexicon: {
    category,
    categoryName: maybe(text),
    subcategory: maybe(text),
    uses: count,
    lastUsed: instant,
  },
  timers: {
    name: text,
    state: oneOf(records.TIMER_STATES),
    startedAt: maybe(instant),
    accumulatedSec: count,
    handedOverSec: count,
  },
};

const LINKED = {money: 'transactions', training: 'sessions', work: 'jobs'};

/** Adds the ids, and the fields that depend on others. */
const joined = (table, row, fields, {entries}) => {
  const id = idOf(table, row);
  const entry = entries[row];
  const linked = !entry.question && LINKED[entry.category];
  const entryId = linked === table ? idOf('entries', row) : null;
  const transfer = fields.type === 'transfer';
  const dependent = {
    entries: {
      status: entry.question ? 'pending' : 'confirmed',
      linkedId: linked ? idOf(linked, row) : null,
    },
    transactions: {
      entryId,
      walletId: idOf('wallets', row),
      toWalletId: transfer ? idOf('wallets', (row + 1) % ROWS) : null,
      toAmountCents: transfer ? fields.toAmountCents : null,
    },
    sessions: {entryId},
    lexicon: {word: id},
  };
  return {id, ...fields, ...dependent[table]};
};

/** Any value in every column of every table. */
export const anyJournal = fc.record({
  profile: fc.record({
    baseCurrency: currency,
    defaultWalletId: into('wallets'),
  }),
  ...Object.fromEntries(
    Object.entries(FIELDS).map(([table, fields]) => [
      table,
      fc.array(fc.record(fields), {minLength: ROWS, maxLength: ROWS}),
    ]),
  ),
});

export const fillJournal = (journal, drawn) =>
  journal.write(async tables => {
    for (const table of Object.keys(FIELDS)) {
      for (const [row, fields] of drawn[table].entries()) {
        const record = joined(table, row, fields, drawn);
        if (table === 'attachments') {
          record.localUri = newAttachmentPath(record.kind);
          record.sizeBytes = record.bytes.length;
          await journal.files.append(record.localUri, record.bytes);
        }
        await tables[table].save(record);
      }
    }
    await tables.profile.save(drawn.profile);
  });
