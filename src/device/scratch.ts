import {SCRATCH_FOLDER} from './file-store';
import {files} from './files';
import {newId} from './new-id';

/** An unused name in the scratch area, for a file or a folder. */
export const newScratchPath = (): string => `${SCRATCH_FOLDER}/${newId()}`;

/** Never fails: leftovers must not keep the journal shut, and the next launch tries again. */
export const clearScratch = (): Promise<void> =>
  files.remove([SCRATCH_FOLDER]).catch(() => {});
