import {
  type Reading,
  type ReadingContext,
  readSentence,
} from '../../src/parser';

/** A Wednesday. */
export const TODAY = '2027-03-10';

export const read = (
  text: string,
  context: Partial<ReadingContext> = {},
): Reading => readSentence(text, {today: TODAY, language: 'en', ...context});
