import type {Subscription} from '../../domain/records';
import type {Sql} from '../driver';
import {defineTable, type Table} from '../table';

export type SubscriptionTable = Table<Subscription>;

export const subscriptionTable: (sql: Sql) => SubscriptionTable =
  defineTable<Subscription>({
    name: 'subscriptions',
    columns: {
      id: 'plain',
      name: 'plain',
      amountCents: 'plain',
      walletId: 'plain',
      subcategory: 'plain',
      frequency: 'plain',
      startDate: 'plain',
      nextDue: 'plain',
      active: 'boolean',
    },
  });
