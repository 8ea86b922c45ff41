import type {Sql} from '../driver';

export interface ListQueries {}

export const listQueries = (_sql: Sql): ListQueries => ({});
