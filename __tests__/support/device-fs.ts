// Stands in for @dr.pogodin/react-native-fs, in memory, with the faults of both
// platforms at once: code that passes here depends on neither one's leniency.

export const disk = {
  documents: '/phone/Documents',
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  excludedFromBackup: new Set<string>(),
};

const parentOf = (path: string): string => path.replace(/\/[^/]*$/, '');
const isWithin = (path: string, folder: string): boolean =>
  path === folder || path.startsWith(`${folder}/`);
// The scheme is stripped, and percent-escapes are not decoded.
const plain = (path: string): string => path.replace(/^file:\/\//, '');

const contentOf = (path: string): Buffer => {
  const content = disk.files.get(plain(path));
  if (!content) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
};

const write = (path: string, content: Buffer): void => {
  if (!disk.folders.has(parentOf(path))) {
    throw new Error(`ENOENT: ${parentOf(path)}`);
  }
  disk.files.set(path, content);
};

export const wipeDisk = (): void => {
  disk.files.clear();
  disk.folders.clear();
  disk.excludedFromBackup.clear();
};

/** As iOS does when the app is updated. */
export const moveDocuments = (to: string): void => {
  const moved = (path: string): string => path.replace(disk.documents, to);
  disk.files = new Map([...disk.files].map(([path, it]) => [moved(path), it]));
  disk.folders = new Set([...disk.folders].map(moved));
  disk.documents = to;
};

export const fakeFs = {
  get DocumentDirectoryPath(): string {
    return disk.documents;
  },

  exists: async (path: string): Promise<boolean> =>
    disk.files.has(path) || disk.folders.has(path),

  stat: async (path: string): Promise<{size: number}> => ({
    size: contentOf(path).length,
  }),

  mkdir: async (
    path: string,
    options: {NSURLIsExcludedFromBackupKey?: boolean} = {},
  ): Promise<void> => {
    for (let folder = path; folder; folder = parentOf(folder)) {
      disk.folders.add(folder);
    }
    if (options.NSURLIsExcludedFromBackupKey) {
      disk.excludedFromBackup.add(path);
    }
  },

  readdir: async (folder: string): Promise<string[]> => {
    if (!disk.folders.has(folder)) {
      throw new Error('Folder does not exist');
    }
    return [...disk.folders, ...disk.files.keys()]
      .filter(path => parentOf(path) === folder)
      .map(path => path.slice(folder.length + 1));
  },

  read: async (
    path: string,
    length: number,
    position: number,
    encoding: BufferEncoding,
  ): Promise<string> => {
    const content = contentOf(path);
    if (position >= content.length) {
      throw new Error('Android rejects a read at the end of the file');
    }
    const end = length === 0 ? undefined : position + length;
    return content.subarray(position, end).toString(encoding);
  },

  appendFile: async (
    path: string,
    data: string,
    encoding: BufferEncoding,
  ): Promise<void> => {
    const before = disk.files.get(path) ?? Buffer.alloc(0);
    write(path, Buffer.concat([before, Buffer.from(data, encoding)]));
  },

  moveFile: async (from: string, to: string): Promise<void> => {
    if (disk.files.has(to)) {
      throw new Error('iOS does not overwrite');
    }
    write(to, contentOf(from));
    disk.files.delete(plain(from));
  },

  unlink: async (target: string): Promise<void> => {
    if (!(await fakeFs.exists(target))) {
      throw new Error(`ENOENT: ${target}`);
    }
    [...disk.files.keys(), ...disk.folders]
      .filter(path => isWithin(path, target))
      .forEach(path => disk.files.delete(path) || disk.folders.delete(path));
  },
};
