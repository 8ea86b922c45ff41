import {mkdir} from '@dr.pogodin/react-native-fs';
import {clearScratch} from './scratch';
import {journalPath} from './journal-path';

/** Holds the database, the settings and the attachments. The preview has none. */
export const JOURNAL_FOLDER: string | undefined = journalPath();

/** Run at every launch, since iOS can drop the mark that keeps it out of iCloud. */
export const prepareJournalFolder = async (): Promise<void> => {
  await mkdir(journalPath(), {NSURLIsExcludedFromBackupKey: true});
  await clearScratch();
};
