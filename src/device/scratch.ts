import {SCRATCH_FOLDER} from './file-store';
import {files} from './files';

/** Never fails: leftovers must not keep the journal shut, and the next launch tries again. */
export const clearScratch = (): Promise<void> =>
  files.remove([SCRATCH_FOLDER]).catch(() => {});
