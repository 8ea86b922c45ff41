import {newId} from './new-id';

export const ATTACHMENTS_FOLDER = 'attachments';

/** For exports and files just picked. It is emptied at every launch. */
export const SCRATCH_FOLDER = 'scratch';

/** An unused name in the scratch area, for a file or a folder. */
export const newScratchPath = (): string => `${SCRATCH_FOLDER}/${newId()}`;

/**
 * Paths are ASCII and relative to the journal's folder, such as
 * `attachments/3f2a.jpg`, because iOS moves that folder when the app updates.
 */
export interface FileStore {
  exists(path: string): Promise<boolean>;
  /** Rejects when the file is missing. */
  size(path: string): Promise<number>;
  /** The paths directly inside a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Gives fewer bytes than asked for only at the end of the file. */
  read(path: string, position: number, length: number): Promise<Uint8Array>;
  /** Creates the file and its folders if need be. Text is written as UTF-8. */
  append(path: string, data: Uint8Array | string): Promise<void>;
  /** Creates the folders of `to`, and replaces a file that is there. */
  move(from: string, to: string): Promise<void>;
  /** Removes files or whole folders. A missing one is no error. */
  remove(paths: string[]): Promise<void>;
  /** For an `<Image>`. It must not be stored. */
  uri(path: string): Promise<string>;
}

export const folderOf = (path: string): string =>
  path.split('/').slice(0, -1).join('/');

export const nameOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);
