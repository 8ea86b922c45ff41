import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import type {Category} from '../../src/domain/categories';
import type {ReadingContext} from '../../src/parser';

export interface Labelled extends Pick<ReadingContext, 'today' | 'language'> {
  text: string;
  /** Every acceptable category, and money category. */
  category: Category[];
  group?: string[];
  /** No reader could tell, so the app must ask. */
  ask?: boolean;
  /** When present, only these keys are judged. */
  judge?: string[];
  [detail: string]: unknown;
}

const FOLDER = join(__dirname, 'sentences');

export const LABELLED_FILES = readdirSync(FOLDER).sort();

export const labelledIn = (file: string): Labelled[] =>
  readFileSync(join(FOLDER, file), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
