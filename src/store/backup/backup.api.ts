import {picker} from '../../device/picker';
import {shareFiles} from '../../device/sharing';
import type {Pace} from '../../domain/backup/pace';
import {Refusal} from '../../domain/refusal';
import {type Journal, journalApi, running, writing} from '../journal';
import {exportBackup, type Exported} from './backup.export';
import {discardScratch} from './backup.files';
import {inspectBackup, type Inspected} from './backup.inspect';
import {restoreBackup} from './backup.restore';

/** Null when the user picks nothing. */
const pickBackup = async (
  journal: Journal,
  pace: Pace,
): Promise<Inspected | null> => {
  const picked = await picker.backupFiles();
  if (picked === 'too-large') {
    throw new Refusal('zipTooLarge');
  }
  const paths = picked.map(({path}) => path);
  return paths.length > 0 ? inspectBackup(journal, {paths, pace}) : null;
};

/** Null when the user closes the share sheet. */
const shareBackup = async (
  journal: Journal,
  pace: Pace,
): Promise<Exported | null> => {
  const exported = await exportBackup(journal, pace);
  return (await shareFiles(exported.paths)) === 'shared' ? exported : null;
};

const dropBackup = ({files}: Journal, {folder}: Inspected): Promise<void> =>
  discardScratch(files, [folder]);

export const backupApi = journalApi.injectEndpoints({
  endpoints: build => ({
    shareBackup: build.mutation({
      queryFn: running(shareBackup, 'exportFailed'),
    }),
    pickBackup: build.mutation({
      queryFn: running(pickBackup, 'backupUnreadable'),
    }),
    dropBackup: build.mutation({queryFn: running(dropBackup, 'writeFailed')}),
    restoreBackup: build.mutation(writing(restoreBackup)),
  }),
});
