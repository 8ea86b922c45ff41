import type {BulkQueries} from './queries/bulk';
import type {ListQueries} from './queries/lists';
import type {MoneyQueries} from './queries/money';
import type {TrainingQueries} from './queries/training';
import type {WorkQueries} from './queries/work';
import type {AttachmentTable} from './tables/attachments';
import type {EntryTable} from './tables/entries';
import type {ExerciseTable} from './tables/exercises';
import type {JobTable} from './tables/jobs';
import type {LexiconTable} from './tables/lexicon';
import type {ProfileTable} from './tables/profile';
import type {RoutineTable} from './tables/routines';
import type {SessionTable} from './tables/sessions';
import type {SetTable} from './tables/sets';
import type {SubscriptionTable} from './tables/subscriptions';
import type {TimerTable} from './tables/timers';
import type {TransactionTable} from './tables/transactions';
import type {WalletTable} from './tables/wallets';

export interface Tables {
  entries: EntryTable;
  lexicon: LexiconTable;
  profile: ProfileTable;
  wallets: WalletTable;
  transactions: TransactionTable;
  attachments: AttachmentTable;
  subscriptions: SubscriptionTable;
  exercises: ExerciseTable;
  routines: RoutineTable;
  sessions: SessionTable;
  sets: SetTable;
  jobs: JobTable;
  timers: TimerTable;
  bulk: BulkQueries;
  lists: ListQueries;
  money: MoneyQueries;
  training: TrainingQueries;
  work: WorkQueries;
}

export type Work<Result> = (tables: Tables) => Promise<Result>;

/** Work runs one piece at a time, so starting more from inside a piece would wait forever. */
export interface Repository {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction: all of it is stored, or none. */
  write<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}
