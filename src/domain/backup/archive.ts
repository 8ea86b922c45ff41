import {MAX_ATTACHMENT_BYTES, MAX_BACKUP_BYTES} from '../limits';
import {Refusal} from '../refusal';
import {quote} from './quote';
import type {ZipEntry} from './zip/layout';

/** What a backup's zip holds. */
export interface Archive {
  json: ZipEntry | null;
  fileOf(localUri: string): ZipEntry | null;
}

const LEAVES_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\0/i;
// macOS adds a hidden twin of each file to the zips that it makes.
const HIDDEN = /(^|\/)\.[^/]*$/;

const isJson = ({name}: ZipEntry): boolean => /\.json$/i.test(name);
const lastPart = (path: string): string => path.replace(/^.*\//, '');
const endsWithPath = (path: string, end: string): boolean =>
  `/${path}`.endsWith(`/${end}`);

const checkEntry = (entry: ZipEntry): void => {
  const name = quote(entry.name);
  const most = isJson(entry) ? MAX_BACKUP_BYTES : MAX_ATTACHMENT_BYTES;
  if (LEAVES_FOLDER.test(entry.name)) {
    throw new Refusal('zipUnsafePath', {name});
  }
  if (entry.size > most) {
    throw new Refusal('zipEntryTooLarge', {name, most: most / 1024 / 1024});
  }
};

/** Checks every path and size before anything is unpacked. */
export const archiveOf = (entries: ZipEntry[]): Archive => {
  entries.forEach(checkEntry);
  const shown = entries.filter(({name}) => !HIDDEN.test(name));
  const [json = null, another] = shown.filter(isJson);
  if (another) {
    throw new Refusal('backupTooManyFiles');
  }
  const namesakes = new Map<string, ZipEntry[]>();
  for (const entry of shown.filter(it => it !== json)) {
    const key = lastPart(entry.name);
    const list = namesakes.get(key) ?? [];
    namesakes.set(key, list);
    list.push(entry);
  }
  return {
    json,
    // A zip made again by hand may add a folder, and another app's localUri may be absolute.
    fileOf: localUri => {
      const list = namesakes.get(lastPart(localUri)) ?? [];
      return (
        list.find(({name}) => endsWithPath(name, localUri)) ??
        list.find(({name}) => endsWithPath(localUri, name)) ??
        null
      );
    },
  };
};
