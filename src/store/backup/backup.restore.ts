import type {Tables} from '../../database/repository';
import type {Table} from '../../database/table';
import {newId} from '../../device/new-id';
import {
  type Completers,
  completersOf,
  profileOf,
  putInOrder,
} from '../../domain/backup/defaults';
import {
  type RecordOf,
  TABLE_NAMES,
  type TableName,
} from '../../domain/backup/format';
import {addMissingSessions} from '../../domain/backup/missing-sessions';
import {
  inPieces,
  type Pace,
  stage,
  stages,
  sumOf,
} from '../../domain/backup/pace';
import type {Backup, Lists} from '../../domain/backup/shapes';
import type {Language} from '../../domain/language';
import {sweepFiles} from '../attachments/attachments.effects';
import type {Journal} from '../journal';
import {furnish} from '../journal/journal.effects';
import {postDues} from '../subscriptions/subscriptions.effects';
import {discardScratch} from './backup.files';
import type {Inspected} from './backup.inspect';
import {withPaths} from './backup.paths';

export interface Restoring {
  inspected: Inspected;
  baseCurrency: string;
  /** Names the wallet that a backup with none is given. */
  language: Language;
  pace: Pace;
}

const saveTable = <Name extends TableName>(
  name: Name,
  tables: {[Each in TableName]: Table<RecordOf[Each]>},
  lists: Lists,
  completers: Completers,
  pace: Pace,
): Promise<void> =>
  inPieces(lists[name].length, pace, (start, end) =>
    tables[name].saveAll(lists[name].slice(start, end).map(completers[name])),
  );

const saveRecords = async (
  tables: Tables,
  backup: Backup,
  {baseCurrency, language, pace}: Restoring,
): Promise<void> => {
  addMissingSessions(backup, newId);
  putInOrder(backup);
  const completers = completersOf(backup, baseCurrency);
  const next = stages(pace, sumOf(TABLE_NAMES.map(it => backup[it].length)));
  for (const name of TABLE_NAMES) {
    await saveTable(
      name,
      tables,
      backup,
      completers,
      next(backup[name].length),
    );
    if (name === 'exercises') {
      // Sets may name built-in exercises that the file leaves out.
      await furnish(tables, language);
    }
  }
  const profile = profileOf(backup, baseCurrency);
  if (profile) {
    await tables.profile.save(profile);
  }
};

/**
 * Replaces the journal. New files go beside the old ones and the records change
 * in one transaction, so that a failure or a kill leaves one whole journal.
 */
export const restoreBackup = async (
  journal: Journal,
  restoring: Restoring,
): Promise<{missingFiles: number}> => {
  const {inspected, pace} = restoring;
  const split = inspected.unpacked.size > 0 ? 0.3 : 0;
  try {
    const {attachments, missingFiles} = await withPaths(journal, inspected);
    for (const [done, {id, localUri}] of attachments.entries()) {
      const unpacked = inspected.unpacked.get(id);
      if (unpacked) {
        await pace((split * done) / attachments.length);
        await journal.files.move(unpacked, localUri);
      }
    }
    const backup = {...inspected.backup, attachments};
    const saving = {...restoring, pace: stage(pace, split, 0.75)};
    await journal.write(tables =>
      tables.bulk.refill(
        () => saveRecords(tables, backup, saving),
        stage(pace, 0.75, 1),
      ),
    );
    // The import stands whatever happens here, and the next foreground posts them again.
    await postDues(journal).catch(() => {});
    return {missingFiles};
  } finally {
    // The old files after a commit, the new ones after a failure.
    await sweepFiles(journal, {});
    await discardScratch(journal.files, [inspected.folder]);
  }
};
