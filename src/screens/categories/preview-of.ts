import {entryText} from '../../domain/draft';
import type {Entry} from '../../domain/records';

const PREVIEW_LENGTH = 600;

/** As much of the text as a row can show: a note can run to pages, and all would be laid out. */
export const previewOf = (entry: Entry): string =>
  entryText(entry).trim().slice(0, PREVIEW_LENGTH);
