import {z} from 'zod';

import {CATEGORIES} from '../categories';
import {MAX_ATTACHMENT_BYTES} from '../limits';
import {
  ATTACHMENT_KINDS,
  FREQUENCIES,
  HEALTH_KINDS,
  type Measure,
  MEASURE_UNITS,
  MUSCLES,
  QUESTIONS,
  TARGET_KINDS,
  TIMER_STATES,
  TRANSACTION_TYPES,
  WALLET_KINDS,
} from '../records';
import type {TableName} from './format';
import * as is from './values';

const category = z.enum(CATEGORIES);

/** An entry's fields that a file leaves out while they are null or false. */
export const SPARSE_ENTRY_FIELDS = {
  body: is.maybe(is.text),
  question: is.maybe(z.enum(QUESTIONS)),
  choices: is.maybe(z.array(category)),
  plan: is.maybe(
    z.object({
      type: z.enum(TRANSACTION_TYPES),
      categoryName: is.text,
      subcategory: is.maybe(is.text),
      walletId: is.maybe(is.id),
    }),
  ),
  currency: is.maybe(is.currency),
  mood: is.maybe(z.int().min(1).max(5)),
  pinned: is.flag,
  starred: is.flag,
  doneOn: is.maybe(is.day),
  targetKind: is.maybe(z.enum(TARGET_KINDS)),
  progress: is.maybe(z.int()),
  client: is.maybe(is.text),
  jobId: is.maybe(is.id),
  healthKind: is.maybe(z.enum(HEALTH_KINDS)),
  measure: is.maybe(z.enum(Object.keys(MEASURE_UNITS) as Measure[])),
  measureUnit: is.maybe(z.enum(Object.values(MEASURE_UNITS).flat())),
  measureValue: is.maybe(z.number()),
  diastolic: is.maybe(z.int()),
};

/** An optional field gets its value in `defaults.ts`, from the rest of the file. */
export const SHAPES = {
  wallets: z.object({
    id: is.id,
    name: is.text,
    kind: z.enum(WALLET_KINDS),
    currency: is.currency,
    openingCents: is.cents,
    rateToBase: is.rate,
    archived: z.boolean(),
  }),
  exercises: z.object({
    id: is.id,
    name: is.text,
    muscle: z.enum(MUSCLES),
    custom: z.boolean(),
    archived: is.flag,
  }),
  routines: z.object({id: is.id, name: is.text, exerciseIds: z.array(is.id)}),
  jobs: z.object({
    id: is.id,
    title: is.text,
    client: is.text,
    costCents: is.cents,
    earningsCents: is.cents,
    progress: is.whole.max(100),
    deadline: is.maybe(is.day),
    status: z.enum(['open', 'done']),
    currency: is.currency.optional(),
    doneOn: is.maybe(is.day),
  }),
  subscriptions: z.object({
    id: is.id,
    name: is.text,
    amountCents: is.amount,
    walletId: is.id,
    subcategory: is.maybe(is.text),
    frequency: z.enum(FREQUENCIES),
    startDate: is.day,
    nextDue: is.day,
    active: z.boolean(),
  }),
  entries: z.object({
    id: is.id,
    text: is.text,
    category,
    confidence: z.number(),
    status: z.enum(['confirmed', 'pending']),
    createdAt: is.instant,
    date: is.maybe(is.day),
    deadline: is.maybe(is.day),
    durationSec: is.maybe(is.whole),
    distanceM: is.maybe(is.whole),
    amountCents: is.maybe(z.int()),
    linkedId: is.maybe(is.id),
    origin: z.enum(['chat', 'form']).default('chat'),
    writtenOn: is.day.optional(),
    ...SPARSE_ENTRY_FIELDS,
  }),
  transactions: z.object({
    id: is.id,
    type: z.enum(TRANSACTION_TYPES),
    amountCents: is.amount,
    walletId: is.id,
    toWalletId: is.maybe(is.id),
    toAmountCents: is.maybe(is.amount),
    categoryName: is.text,
    subcategory: is.maybe(is.text),
    date: is.day,
    note: is.text,
    entryId: is.maybe(is.id),
    subscriptionId: is.maybe(is.id),
    jobId: is.maybe(is.id),
    rateToBase: is.rate.optional(),
  }),
  attachments: z.object({
    id: is.id,
    transactionId: is.id,
    kind: z.enum(ATTACHMENT_KINDS),
    localUri: is.text,
    fileName: is.text,
    sizeBytes: is.whole.max(MAX_ATTACHMENT_BYTES),
    addedAt: is.instant,
  }),
  sessions: z.object({
    id: is.id,
    date: is.day,
    durationSec: is.maybe(is.whole),
    distanceM: is.maybe(is.whole),
    routineId: is.maybe(is.id),
    entryId: is.maybe(is.id),
    note: is.text.optional(),
  }),
  sets: z.object({
    id: is.id,
    sessionId: is.id,
    exerciseId: is.maybe(is.id),
    order: z.int(),
    reps: is.whole,
    weightKg: z.number().min(0),
  }),
  lexicon: z.object({
    word: is.id,
    subcategory: is.maybe(is.text),
    category,
    uses: is.whole,
    lastUsed: is.instant,
    categoryName: is.text.nullish(),
  }),
  timers: z.object({
    id: is.id,
    name: is.text,
    state: z.enum(TIMER_STATES),
    startedAt: is.maybe(is.instant),
    accumulatedSec: is.whole,
    handedOverSec: is.whole.default(0),
  }),
} satisfies Record<TableName, z.ZodType>;

export const HEADER_SHAPE = z.object({
  exportedAt: is.instant,
  profile: is.maybe(
    z.object({baseCurrency: is.currency, defaultWalletId: is.id}),
  ),
});

export type Listed<Name extends TableName> = z.output<(typeof SHAPES)[Name]>;

export type Lists = {[Name in TableName]: Listed<Name>[]};
export type Backup = z.output<typeof HEADER_SHAPE> & Lists;
