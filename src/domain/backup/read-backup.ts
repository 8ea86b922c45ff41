import {z} from 'zod';

import {Refusal} from '../refusal';
import {BACKUP_VERSION, FILE_KEYS, placeOf, TABLE_NAMES} from './format';
import {joinLinks} from './links';
import {inPieces, type Pace, stage, stages, sumOf} from './pace';
import {quote} from './quote';
import {checkReferences} from './references';
import {type Backup, HEADER_SHAPE, SHAPES} from './shapes';

type Json = Record<PropertyKey, unknown>;

const LIST = z.custom<unknown[]>(Array.isArray);

const parseJson = (text: string): unknown => {
  // Trimming also drops a byte-order mark.
  const json = text.trim();
  if (!json) {
    throw new Refusal('backupEmpty');
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal(json[0] === '{' ? 'backupCutShort' : 'backupNotJson');
  }
};

const ofThisVersion = (json: unknown): Json => {
  const version = (json as Json | null)?.version;
  if (version === undefined) {
    throw new Refusal('backupUnknown');
  }
  if (version !== BACKUP_VERSION) {
    throw new Refusal('backupVersion', {version: quote(version)});
  }
  return json as Json;
};

const checked = <Value>(
  shape: z.ZodType<Value>,
  input: unknown,
  placeAt: (path: PropertyKey[]) => string,
): Value => {
  const result = shape.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const path = issue?.path ?? [];
  const place = placeAt(path);
  const value = path.reduce((within, key) => (within as Json)[key], input);
  if (value === undefined) {
    throw new Refusal('backupMissing', {place});
  }
  throw issue?.code === 'too_big'
    ? new Refusal('backupOverLimit', {place, most: Number(issue.maximum)})
    : new Refusal('backupWrongValue', {place, value: quote(value)});
};

const checkShapes = async (json: Json, pace: Pace): Promise<Backup> => {
  const header = checked(HEADER_SHAPE, json, path => path.join('.'));
  json.timers ??= [];
  const lists = TABLE_NAMES.map(table => {
    const key = FILE_KEYS[table];
    return [table, checked(LIST, json[key], () => key)] as const;
  });
  const next = stages(pace, sumOf(lists.map(([, list]) => list.length)));
  for (const [table, list] of lists) {
    const shape = z.compile<z.ZodType>(SHAPES[table]);
    await inPieces(list.length, next(list.length), (start, end) => {
      // In place, so that a large file is not in memory twice.
      for (let index = start; index < end; index++) {
        list[index] = checked(shape, list[index], path =>
          placeOf(table, index, ...path),
        );
      }
    });
  }
  return {...header, ...Object.fromEntries(lists)} as Backup;
};

/** Gives a backup that the database will take, or refuses with the first fault. */
export const readBackup = async (text: string, pace: Pace): Promise<Backup> => {
  await pace(0);
  const json = ofThisVersion(parseJson(text));
  const backup = await checkShapes(json, stage(pace, 0.2, 0.8));
  await checkReferences(backup, stage(pace, 0.8, 1));
  joinLinks(backup);
  return backup;
};
