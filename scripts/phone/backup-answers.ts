import {Buffer} from 'buffer';

import {archiveOf} from '../../src/domain/backup/archive';
import {type ByteSource, textOf} from '../../src/domain/backup/bytes';
import {TABLE_NAMES, type TableName} from '../../src/domain/backup/format';
import type {Pace} from '../../src/domain/backup/pace';
import {readBackup} from '../../src/domain/backup/read-backup';
import type {Backup} from '../../src/domain/backup/shapes';
import {type Snapshot, writeBackup} from '../../src/domain/backup/write-backup';
import {listZip, unpack} from '../../src/domain/backup/zip/read-zip';
import {writeZip} from '../../src/domain/backup/zip/write-zip';
import {Refusal} from '../../src/domain/refusal';

const unpaced: Pace = async () => {};

/** Each turns the sound backup's JSON into one that a different check refuses. */
const SPOILERS: [RegExp, string][] = [
  [/^.*$/, ' '],
  [/.{9}$/, ''],
  [/"version":1/, '"version":2'],
  [/"expense"/, '3'],
  [/"amountCents":200/g, '"amountCents":1e15'],
  [/"date":"[\d-]+"/, '"date":"2027-02-30"'],
  [/"rateToBase":"[\d.]+"/, '"rateToBase":"1,5"'],
  [/"walletId":"\w+",/, ''],
  [/"walletId":"\w+"/, '"walletId":"nowhere"'],
];

// Long enough to be inflated and decoded in several pieces, which part its characters.
const LONG_TEXT = 'è€😀'.repeat(70_000);
const RECEIPT_NAME = 'attachments/caffè.pdf';
const RECEIPT = Buffer.from(Array.from({length: 300}, (_, index) => index));

/** Through base64, as the phone's files are read. */
const sourceOf = (bytes: Buffer): ByteSource => ({
  size: bytes.length,
  read: async (position, length) =>
    Buffer.from(
      bytes.toString('base64', position, position + length),
      'base64',
    ),
});

const refusalOf = async (work: Promise<unknown>): Promise<unknown> => {
  try {
    await work;
  } catch (error) {
    if (error instanceof Refusal) {
      return error.problem;
    }
    throw error;
  }
  throw new Error('A spoiled backup was accepted.');
};

const rewritten = async (backup: Backup): Promise<string> => {
  const counts = TABLE_NAMES.map(table => [table, backup[table].length]);
  const snapshot: Snapshot = {
    exportedAt: backup.exportedAt,
    profile: {baseCurrency: 'EUR', defaultWalletId: 'bank'},
    counts: Object.fromEntries(counts) as Record<TableName, number>,
    list: async (table, {offset, limit}) =>
      backup[table].slice(offset, offset + limit),
  };
  let json = '';
  const append = async (text: string): Promise<void> => {
    json += text;
  };
  await writeBackup(snapshot, append, unpaced);
  return json;
};

const zipOf = async (json: string): Promise<Buffer> => {
  const pieces: Uint8Array[] = [];
  await writeZip(
    [
      {name: RECEIPT_NAME, source: sourceOf(RECEIPT), deflate: false},
      {name: 'backup.json', source: sourceOf(Buffer.from(json)), deflate: true},
    ],
    piece => pieces.push(piece),
    unpaced,
  );
  return Buffer.concat(pieces);
};

/** The zip's own bytes hold the time of day, so its directory is compared instead. */
const unzipped = async (bytes: Buffer, written: string): Promise<unknown> => {
  const zip = sourceOf(bytes);
  const entries = await listZip(zip);
  const {json, fileOf} = archiveOf(entries);
  const receipt = fileOf(RECEIPT_NAME);
  if (!json || !receipt) {
    throw new Error('The zip has lost a file.');
  }
  const pieces: Uint8Array[] = [];
  await unpack(zip, receipt, piece => pieces.push(piece), unpaced);
  const text = await textOf(sink => unpack(zip, json, sink, unpaced));
  if (text !== written || !Buffer.concat(pieces).equals(RECEIPT)) {
    throw new Error('The zip does not give back what was put in.');
  }
  return entries;
};

/** `json` is a sound backup on one line. */
export const backupAnswers = async (json: string): Promise<unknown[]> => {
  const backup = await readBackup(`\ufeff${json}\r\n`, unpaced);
  const written = await rewritten(backup);
  const answers: unknown[] = [backup, written];
  for (const [pattern, replacement] of SPOILERS) {
    const spoiled = json.replace(pattern, replacement);
    answers.push(await refusalOf(readBackup(spoiled, unpaced)));
  }

  const long = written.replace('{', `{"unknown":"${LONG_TEXT}",`);
  const zip = await zipOf(long);
  const flipped = Buffer.from(zip);
  flipped[zip.indexOf(RECEIPT) + 1] = 0;
  return answers.concat([
    await unzipped(zip, long),
    await refusalOf(unzipped(flipped, long)),
    await refusalOf(unzipped(zip.slice(0, -30), long)),
  ]);
};
