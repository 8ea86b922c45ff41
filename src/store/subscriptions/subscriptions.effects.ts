import type {Tables} from '../../database/repository';
import {newId} from '../../device/new-id';
import {today} from '../../domain/calendar';
import {duesUntil, nextDueAfterEdit} from '../../domain/dues';
import {groupOf} from '../../domain/money-groups';
import type {Subscription} from '../../domain/records';
import {Refusal} from '../../domain/refusal';
import {lexiconKey} from '../../parser';
import type {Journal} from '../journal';

/** A subcategory of the user's own belongs to the category it was last filed under. */
const groupFor = async (
  tables: Tables,
  subcategory: string | null,
): Promise<string> =>
  groupOf(subcategory) ??
  (await tables.lexicon.get(subcategory && lexiconKey(subcategory)))
    ?.categoryName ??
  'bills';

/** The payments and the next due are stored together, which is why none is posted twice. */
export const writeDues = async (tables: Tables): Promise<number> => {
  let posted = 0;
  for (const subscription of await tables.subscriptions.list()) {
    const {dues, nextDue} = duesUntil(subscription, today());
    if (dues.length === 0) {
      continue;
    }
    const {id, name, amountCents, walletId, subcategory} = subscription;
    const {rateToBase} = await tables.wallets.need(walletId);
    const categoryName = await groupFor(tables, subcategory);
    await tables.transactions.saveAll(
      dues.map(date => ({
        id: newId(),
        type: 'expense',
        amountCents,
        walletId,
        toWalletId: null,
        toAmountCents: null,
        categoryName,
        subcategory,
        date,
        note: name,
        entryId: null,
        subscriptionId: id,
        jobId: null,
        rateToBase,
      })),
    );
    await tables.subscriptions.save({...subscription, nextDue});
    posted += dues.length;
  }
  return posted;
};

/** Makes a transaction for every due up to today, and gives how many it made. */
export const postDues = (journal: Journal): Promise<number> =>
  journal.write(writeDues);

export type SubscriptionValues = Omit<Subscription, 'id' | 'nextDue'>;

/** A null id makes a new subscription, which catches up from its start date. Gives the id. */
export const saveSubscription = (
  journal: Journal,
  {id, values}: {id: string | null; values: SubscriptionValues},
): Promise<string> =>
  journal.write(async tables => {
    if (
      values.active &&
      (await tables.wallets.need(values.walletId)).archived
    ) {
      throw new Refusal('walletArchived');
    }
    // What fell due before this edit is owed on the old terms.
    await writeDues(tables);
    const before = id === null ? null : await tables.subscriptions.need(id);
    const subscription: Subscription = {
      ...values,
      id: id ?? newId(),
      name: values.name.trim(),
      nextDue: before
        ? nextDueAfterEdit(before, values, today())
        : values.startDate,
    };
    await tables.subscriptions.save(subscription);
    await writeDues(tables);
    return subscription.id;
  });

/** Its past payments stay. */
export const deleteSubscription = (
  journal: Journal,
  id: string,
): Promise<void> => journal.write(tables => tables.subscriptions.remove(id));
