import {entryText} from '../../domain/draft';
import type {Entry} from '../../domain/records';

const CARD_LENGTH = 600;
export const LINE_LENGTH = 80;

/** As much of the text as a row can show: a note can run to pages, and all would be laid out. */
export const previewOf = (entry: Entry, length = CARD_LENGTH): string => {
  const text = entryText(entry).trim();
  // A cut must not leave half of an emoji.
  return text.length > length
    ? `${text.slice(0, length).replace(/[\ud800-\udbff]$/, '')}…`
    : text;
};
