export {
  EVERYTHING,
  journalApi,
  paging,
  reading,
  running,
  writing,
} from './journal.api';
export type {StoreServices} from './journal.api';
export {untracked} from './untracked';
export type {Journal} from './journal.models';
