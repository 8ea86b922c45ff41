import type {Language} from './language';
import {formatNumber} from './numerals';

// Each halves into a round number too, for the line in the middle.
const ROUND = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const SUFFIXES = ['', 'k', 'M', 'G', 'T'];

/** The round number of whole units at which an axis ends. */
export const axisTop = (highestCents: number): number => {
  const units = Math.max(10, highestCents / 100);
  const power = 10 ** Math.floor(Math.log10(units));
  return Math.round((ROUND.find(it => it * power >= units) ?? 10) * power);
};

/** "800", "1.5k", "2M". */
export const axisLabel = (units: number, language: Language): string => {
  const thousands = Math.min(
    Math.floor((String(Math.round(units)).length - 1) / 3),
    SUFFIXES.length - 1,
  );
  return (
    formatNumber(units / 1000 ** thousands, language, 1) + SUFFIXES[thousands]
  );
};
