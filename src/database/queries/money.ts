import type {Sql} from '../driver';

export interface MoneyQueries {}

export const moneyQueries = (_sql: Sql): MoneyQueries => ({});
