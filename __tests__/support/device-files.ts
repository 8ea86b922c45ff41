import fs from 'node:fs';
import os from 'node:os';
import {dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {FileStore} from '../../src/device/file-store';

export interface TempFiles extends FileStore {
  root: string;
  /** Removes the folder and all that it holds. */
  dispose(): void;
}

/** A FileStore on a real folder, for tests and benchmarks that run on Node. */
export const createTempFiles = (): TempFiles => {
  const root = fs.mkdtempSync(join(os.tmpdir(), 'journal-files-'));
  const at = (path: string): string => join(root, path);
  const withFolders = (path: string): string => {
    fs.mkdirSync(dirname(at(path)), {recursive: true});
    return at(path);
  };
  const remove = (path: string): void =>
    fs.rmSync(at(path), {recursive: true, force: true});

  return {
    root,
    dispose: () => remove(''),
    exists: async path => fs.existsSync(at(path)),
    size: async path => fs.statSync(at(path)).size,
    list: async folder =>
      fs.existsSync(at(folder))
        ? fs.readdirSync(at(folder)).map(name => `${folder}/${name}`)
        : [],
    read: async (path, position, length) => {
      const available = fs.statSync(at(path)).size - position;
      const bytes = new Uint8Array(Math.max(0, Math.min(length, available)));
      const file = fs.openSync(at(path), 'r');
      fs.readSync(file, bytes, 0, bytes.length, position);
      fs.closeSync(file);
      return bytes;
    },
    append: async (path, data) => fs.appendFileSync(withFolders(path), data),
    move: async (from, to) => fs.renameSync(at(from), withFolders(to)),
    remove: async paths => paths.forEach(remove),
    uri: async path => pathToFileURL(at(path)).href,
  };
};
