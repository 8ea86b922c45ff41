import type {Sql} from '../driver';

export interface WorkQueries {}

export const workQueries = (_sql: Sql): WorkQueries => ({});
