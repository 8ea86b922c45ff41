import {blankDraft} from '../../src/domain/draft';
import {today} from '../../src/domain/calendar';
import {fileSentence} from '../../src/store/chat/chat.effects';
import {saveDraft} from '../../src/store/filing/filing.effects';
import {openJournal} from '../../src/store/journal/journal.effects';
import {createTempFiles} from './device-files';
import {nodeDriver} from './node-driver';

const opened = [];

afterEach(async () => {
  jest.useRealTimers();
  for (const journal of opened.splice(0)) {
    await journal.close();
    journal.files.dispose();
  }
});

/** A fresh install on real SQLite. `sql` reaches the database directly. */
export const freshJournal = async (driver = nodeDriver()) => {
  const journal = await openJournal(driver, createTempFiles(), 'en');
  opened.push(journal);
  const {defaultWalletId} = await journal.read(tables => tables.profile.get());
  return {...journal, sql: driver.execute, mainWalletId: defaultWalletId};
};

/** Sets the clock to a local time, such as '2027-01-11T09:00', and leaves timers real. */
export const setNow = localTime =>
  jest.useFakeTimers({
    now: new Date(localTime),
    doNotFake: [
      'nextTick',
      'setImmediate',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'queueMicrotask',
      'performance',
    ],
  });

export const say = (journal, text) =>
  fileSentence(journal, {text, language: 'en'});

/** Saves a blank form with these values, and gives the entry's id. */
export const addByForm = (journal, category, values) =>
  saveDraft(journal, {
    ref: null,
    draft: {
      ...blankDraft(category, today()),
      walletId: journal.mainWalletId,
      ...values,
    },
  });

export const addWallet = async (journal, wallet) => {
  await journal.write(tables =>
    tables.wallets.save({
      name: wallet.id,
      kind: 'account',
      currency: 'EUR',
      openingCents: 0,
      rateToBase: '1',
      archived: false,
      ...wallet,
    }),
  );
  return wallet.id;
};

export const rowsOf = (journal, table) =>
  journal.read(tables => tables[table].list());
