import type {Sql} from '../driver';

export interface TrainingQueries {}

export const trainingQueries = (_sql: Sql): TrainingQueries => ({});
