import type {Sql} from './driver';
import {bulkQueries} from './queries/bulk';
import {listQueries} from './queries/lists';
import {moneyQueries} from './queries/money';
import {trainingQueries} from './queries/training';
import {workQueries} from './queries/work';
import type {Tables} from './repository';
import {attachmentTable} from './tables/attachments';
import {entryTable} from './tables/entries';
import {exerciseTable} from './tables/exercises';
import {jobTable} from './tables/jobs';
import {lexiconTable} from './tables/lexicon';
import {profileTable} from './tables/profile';
import {routineTable} from './tables/routines';
import {sessionTable} from './tables/sessions';
import {setTable} from './tables/sets';
import {subscriptionTable} from './tables/subscriptions';
import {timerTable} from './tables/timers';
import {transactionTable} from './tables/transactions';
import {walletTable} from './tables/wallets';

export const sqlTables = (sql: Sql): Tables => ({
  entries: entryTable(sql),
  lexicon: lexiconTable(sql),
  profile: profileTable(sql),
  wallets: walletTable(sql),
  transactions: transactionTable(sql),
  attachments: attachmentTable(sql),
  subscriptions: subscriptionTable(sql),
  exercises: exerciseTable(sql),
  routines: routineTable(sql),
  sessions: sessionTable(sql),
  sets: setTable(sql),
  jobs: jobTable(sql),
  timers: timerTable(sql),
  bulk: bulkQueries(sql),
  lists: listQueries(sql),
  money: moneyQueries(sql),
  training: trainingQueries(sql),
  work: workQueries(sql),
});
