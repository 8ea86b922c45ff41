import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import type {Category} from '../../src/domain/categories';
import type {TransactionType} from '../../src/domain/records';
import type {ReadingContext} from '../../src/parser';

export interface Labelled extends Pick<ReadingContext, 'today' | 'language'> {
  text: string;
  /** Every acceptable category, and money category. */
  category: Category[];
  group?: string[];
  type?: TransactionType;
  amountCents?: number;
  /** Of Money that makes no transaction: which way it went or is to go, or "none". Only the fit reads it. */
  flow?: string;
  /** No reader could tell, so the app must ask. */
  ask?: boolean;
  /** When present, only these keys are judged. */
  judge?: string[];
  [detail: string]: unknown;
}

const filesIn = (folder: string): string[] =>
  readdirSync(join(__dirname, folder))
    .sort()
    .map(file => `${folder}/${file}`);

/** The parser was written and fitted with these in view. */
export const LABELLED_FILES = filesIn('sentences');
/** It has seen none of these. */
export const HELD_OUT_FILES = filesIn('held-out');

export const labelledIn = (file: string): Labelled[] =>
  readFileSync(join(__dirname, file), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
