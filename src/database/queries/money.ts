import type {Sql} from '../driver';
import {type MoneyEntryQueries, moneyEntryQueries} from './money-entries';
import {type MoneyRowQueries, moneyRowQueries} from './money-rows';
import {type MoneyTotalQueries, moneyTotalQueries} from './money-totals';

export type MoneyQueries = MoneyTotalQueries &
  MoneyRowQueries &
  MoneyEntryQueries;

export const moneyQueries = (sql: Sql): MoneyQueries => ({
  ...moneyTotalQueries(sql),
  ...moneyRowQueries(sql),
  ...moneyEntryQueries(sql),
});
