import {
  appendFile,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Buffer} from 'buffer';
import {folderOf, type FileStore} from './file-store';
import {journalPath} from './journal-path';

export const files: FileStore = {
  exists: path => exists(journalPath(path)),

  size: async path => (await stat(journalPath(path))).size,

  list: async folder =>
    (await files.exists(folder))
      ? (await readdir(journalPath(folder))).map(name => `${folder}/${name}`)
      : [],

  read: async (path, position, length) => {
    // Android rejects a read at the end of a file; iOS takes 0 to mean all of it.
    const available = Math.min(length, (await files.size(path)) - position);
    const base64 =
      available > 0
        ? await read(journalPath(path), available, position, 'base64')
        : '';
    return Buffer.from(base64, 'base64');
  },

  append: async (path, data) => {
    const bytes =
      typeof data === 'string'
        ? Buffer.from(data)
        : Buffer.from(
            data.buffer as ArrayBuffer,
            data.byteOffset,
            data.byteLength,
          );
    await mkdir(journalPath(folderOf(path)));
    await appendFile(journalPath(path), bytes.toString('base64'), 'base64');
  },

  move: async (from, to) => {
    await mkdir(journalPath(folderOf(to)));
    // iOS refuses to overwrite. With no source, the target must stay.
    if (await files.exists(from)) {
      await files.remove([to]);
    }
    await moveFile(journalPath(from), journalPath(to));
  },

  remove: async paths => {
    for (const path of paths) {
      if (await files.exists(path)) {
        await unlink(journalPath(path));
      }
    }
  },

  uri: async path => `file://${encodeURI(journalPath(path))}`,
};
