import {folderOf, nameOf, SCRATCH_FOLDER} from './file-store';

// Opening a file for writing copies all of it, so a scratch file, which is
// written in many pieces and need not survive a reload, stays open until used.
const openWriters = new Map<string, FileSystemWritableFileStream>();

export const closeWriters = async (path: string): Promise<void> => {
  for (const [open, writer] of [...openWriters]) {
    if (open === path || open.startsWith(`${path}/`)) {
      openWriters.delete(open);
      await writer.close();
    }
  }
};

export const folderAt = async (
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> => {
  let folder = await navigator.storage.getDirectory();
  for (const name of ['journal', ...path.split('/').filter(Boolean)]) {
    folder = await folder.getDirectoryHandle(name, {create});
  }
  return folder;
};

const handleAt = async (
  path: string,
  create = false,
): Promise<FileSystemFileHandle> =>
  (await folderAt(folderOf(path), create)).getFileHandle(nameOf(path), {
    create,
  });

export const fileAt = async (path: string): Promise<File> => {
  await closeWriters(path);
  return (await handleAt(path)).getFile();
};

const openAtEnd = async (
  path: string,
): Promise<FileSystemWritableFileStream> => {
  const handle = await handleAt(path, true);
  const writer = await handle.createWritable({keepExistingData: true});
  await writer.seek((await handle.getFile()).size);
  return writer;
};

export const appendBlob = async (path: string, blob: Blob): Promise<void> => {
  const writer = openWriters.get(path) ?? (await openAtEnd(path));
  // A writer that fails is finished, so it is kept only after it succeeds.
  openWriters.delete(path);
  await writer.write(blob);
  if (path.startsWith(`${SCRATCH_FOLDER}/`)) {
    openWriters.set(path, writer);
  } else {
    await writer.close();
  }
};
