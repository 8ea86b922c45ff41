export {clearScratch as prepareJournalFolder} from './scratch';

export const JOURNAL_FOLDER: string | undefined = undefined;
