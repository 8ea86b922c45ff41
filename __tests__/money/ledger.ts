import {monthOf, today} from '../../src/domain/calendar';
import {
  readOverview,
  readSearchFigures,
} from '../../src/store/money/money.reads';
import {saveSubscription} from '../../src/store/subscriptions/subscriptions.effects';
import {saveWallet} from '../../src/store/wallets/wallets.effects';
import {readHoldings} from '../../src/store/wallets/wallets.reads';
import {addByForm, addWallet, rowsOf} from '../support/journal';

/** Each with its offset from UTC in January, as getTimezoneOffset gives it. */
export const ZONES = [
  ['Europe/Rome', -60],
  ['America/Los_Angeles', 480],
  ['Pacific/Kiritimati', -840],
];

/** Runs a suite in each zone. Its file must name zone-environment.js as its environment. */
export const describeInZones = suite =>
  describe.each(ZONES)('in %s', (zone, offset) => {
    beforeEach(() => {
      global.setTimeZone(zone);
      expect(new Date(2027, 0, 1).getTimezoneOffset()).toBe(offset);
    });
    suite();
  });

export const spend = (journal, amountCents, values = {}) =>
  addByForm(journal, 'money', {amountCents, ...values});

export const addDollars = (journal, rateToBase, values = {}) =>
  addWallet(journal, {id: 'usd', currency: 'USD', rateToBase, ...values});

export const editWallet = async (journal, id, changes, options = {}) => {
  const wallet = await journal.read(({wallets}) => wallets.need(id));
  return saveWallet(journal, {id, values: {...wallet, ...changes}, ...options});
};

export const subscribe = (journal, values) =>
  saveSubscription(journal, {
    id: null,
    values: {
      name: 'Music',
      amountCents: 999,
      walletId: journal.mainWalletId,
      subcategory: null,
      frequency: 'monthly',
      startDate: today(),
      active: true,
      ...values,
    },
  });

export const editSubscription = async (journal, id, changes) => {
  const before = await journal.read(tables => tables.subscriptions.need(id));
  return saveSubscription(journal, {id, values: {...before, ...changes}});
};

export const overviewOf = (journal, month = monthOf(today())) =>
  readOverview(journal, {month, today: today()});

export const spendingOf = async (journal, month) =>
  (await overviewOf(journal, month)).flow.expense;

export const searchFor = (journal, search) =>
  readSearchFigures(journal, {search, today: today()});

export const netWorthOf = async journal =>
  (await readHoldings(journal)).netWorth;

export const balancesOf = async journal =>
  (await readHoldings(journal)).rows.map(({balance}) => balance);

export const paidDays = async journal =>
  (await rowsOf(journal, 'transactions')).map(({date}) => date);
