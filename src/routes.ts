import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Day, Month} from './domain/calendar';
import type {Category} from './domain/categories';
import type {FiledRef} from './domain/draft';
import type {MoneyFilter} from './domain/money-figures';

export type TabRoutes = {
  Chat: undefined;
  Categories: undefined;
  Money: undefined;
  Timers: undefined;
};

export interface BlankForm {
  category: Category;
  text?: string;
  date?: Day;
  durationSec?: number;
  doneOn?: Day;
  timerId?: string;
  routineId?: string;
  jobId?: string;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Pending: undefined;
  Editor: {ref: FiledRef} | {blank: BlankForm};
  CategoryList: {category: Category; month?: Month; filter?: MoneyFilter};
  Wallets: undefined;
  WalletForm: {walletId?: string} | undefined;
  Subscriptions: undefined;
  SubscriptionForm: {subscriptionId?: string} | undefined;
  MoneySearch: undefined;
  Catalogue: undefined;
  Routines: undefined;
  RoutineForm: {routineId?: string} | undefined;
  /** With `fromEntryId`, the job is made from that task. */
  JobForm: {jobId?: string; fromEntryId?: string} | undefined;
  JobPayment: {jobId: string};
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
