import {ENTRY_SCHEMA} from './schema/entries';
import {LIST_SCHEMA} from './schema/lists';
import {MONEY_SCHEMA} from './schema/money';
import {TIMER_SCHEMA} from './schema/timers';
import {TRAINING_SCHEMA} from './schema/training';
import {WORK_SCHEMA} from './schema/work';

/**
 * A database's `user_version` counts the migrations it has had. A released
 * migration, and so each file in schema/, never changes: add another.
 */
export const MIGRATIONS: string[][] = [
  [
    ...ENTRY_SCHEMA,
    ...LIST_SCHEMA,
    ...MONEY_SCHEMA,
    ...TRAINING_SCHEMA,
    ...WORK_SCHEMA,
    ...TIMER_SCHEMA,
  ],
];
