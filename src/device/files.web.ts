import {appendBlob, closeWriters, fileAt, folderAt} from './browser-disk.web';
import {folderOf, nameOf, type FileStore} from './file-store';

const whenMissing =
  <T>(fallback: T) =>
  (error: unknown): T => {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return fallback;
    }
    throw error;
  };

const namesIn = async (folder: string): Promise<string[]> => {
  const names: string[] = [];
  for await (const name of (await folderAt(folder)).keys()) {
    names.push(name);
  }
  return names;
};

// An object URL holds its file in memory until it is revoked.
const urls = new Map<string, string>();

/** The preview keeps its files in the browser's origin private file system. */
export const files: FileStore = {
  exists: async path =>
    (await namesIn(folderOf(path)).catch(whenMissing<string[]>([]))).includes(
      nameOf(path),
    ),

  size: async path => (await fileAt(path)).size,

  list: async folder =>
    (await namesIn(folder).catch(whenMissing<string[]>([])))
      .filter(name => !name.endsWith('.crswap'))
      .map(name => `${folder}/${name}`),

  read: async (path, position, length) => {
    const piece = (await fileAt(path)).slice(position, position + length);
    return new Uint8Array(await piece.arrayBuffer());
  },

  append: (path, data) =>
    appendBlob(
      path,
      new Blob([typeof data === 'string' ? data : new Uint8Array(data)]),
    ),

  move: async (from, to) => {
    const file = await fileAt(from);
    await files.remove([to]);
    await appendBlob(to, file);
    await files.remove([from]);
  },

  remove: async paths => {
    for (const path of paths) {
      URL.revokeObjectURL(urls.get(path) ?? '');
      urls.delete(path);
      await closeWriters(path);
      await folderAt(folderOf(path))
        .then(folder => folder.removeEntry(nameOf(path), {recursive: true}))
        .catch(whenMissing(undefined));
    }
  },

  uri: async path => {
    const url = urls.get(path) ?? URL.createObjectURL(await fileAt(path));
    urls.set(path, url);
    return url;
  },
};
