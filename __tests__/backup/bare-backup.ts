const entry = (id, category, text, rest) => ({
  id,
  text,
  category,
  confidence: 0.9,
  status: 'confirmed',
  createdAt: '2027-01-05T12:00:00.000Z',
  date: null,
  deadline: null,
  durationSec: null,
  distanceM: null,
  amountCents: null,
  linkedId: null,
  ...rest,
});

const wallet = (id, currency, rateToBase) => ({
  id,
  name: id,
  kind: 'account',
  currency,
  openingCents: 0,
  rateToBase,
  archived: false,
});

/** A backup with the specification's keys and fields, and no others. */
export const bareBackup = () => ({
  version: 1,
  exportedAt: '2027-01-10T12:00:00.000Z',
  entries: [
    entry('e1', 'money', 'caffè 2 dollars', {amountCents: 200, linkedId: 't1'}),
    entry('e2', 'training', 'leg day', {linkedId: 'w1'}),
    entry('e3', 'note', 'blue', {status: 'pending'}),
    entry('e4', 'goals', 'learn to sail'),
  ],
  wallets: [wallet('dollars', 'USD', '0.925'), wallet('bank', 'EUR', '1')],
  transactions: [
    {
      id: 't1',
      type: 'expense',
      amountCents: 200,
      walletId: 'dollars',
      toWalletId: null,
      toAmountCents: null,
      categoryName: 'food',
      subcategory: 'coffee',
      date: '2027-01-05',
      note: 'at the bar',
      entryId: 'e1',
      subscriptionId: null,
      jobId: null,
    },
  ],
  subscriptions: [],
  lexicon: [
    {
      word: 'caffè',
      subcategory: 'coffee',
      category: 'money',
      uses: 2,
      lastUsed: '2027-01-05T12:00:00Z',
    },
  ],
  sessions: [
    {
      id: 'w1',
      date: '2027-01-05',
      durationSec: 1800,
      distanceM: null,
      routineId: 'r1',
      entryId: 'e2',
    },
  ],
  sets: [
    {
      id: 's1',
      sessionId: 'w1',
      exerciseId: 'bench-press',
      order: 0,
      reps: 8,
      weightKg: 62.5,
    },
  ],
  routines: [{id: 'r1', name: 'Push', exerciseIds: ['bench-press']}],
  exercises: [],
  jobs: [
    {
      id: 'j1',
      title: 'Logo',
      client: 'Rossi',
      costCents: 0,
      earningsCents: 30000,
      progress: 100,
      deadline: null,
      status: 'done',
    },
  ],
  attachmentsMeta: [],
});

/** The bare backup after an edit. */
export const bareWith = edit => {
  const backup = bareBackup();
  edit(backup);
  return backup;
};

export const receiptAt = localUri => ({
  id: 'a1',
  transactionId: 't1',
  kind: 'pdf',
  localUri,
  fileName: 'receipt.pdf',
  sizeBytes: 380,
  addedAt: '2027-01-05T12:00:00.000Z',
});
