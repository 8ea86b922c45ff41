import type {FileStore} from '../../device/file-store';
import type {ByteSource} from '../../domain/backup/bytes';

export const sourceOf = async (
  files: FileStore,
  path: string,
): Promise<ByteSource> => ({
  size: await files.size(path),
  read: (position, length) => files.read(path, position, length),
});

/** Never fails: the scratch area is emptied at the next launch anyway. */
export const discardScratch = (
  files: FileStore,
  paths: string[],
): Promise<void> => files.remove(paths).catch(() => {});
