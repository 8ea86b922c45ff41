import type {Journal} from '../journal';

/** Null when the file is gone, as after importing a backup without its zip. */
export const readFileUri = async (
  {files}: Journal,
  path: string,
): Promise<string | null> =>
  (await files.exists(path)) ? files.uri(path) : null;
