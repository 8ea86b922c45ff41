import type {Language} from './language';
import {formatNumber} from './numerals';
import type {ExerciseSet} from './records';

/** "40 min", "1 h 20 min", "24 min 30 s": the same in both languages, and readable by the duration field. */
export const formatDuration = (totalSeconds: number): string => {
  const parts: [number, string][] = [
    [Math.floor(totalSeconds / 3600), 'h'],
    [Math.floor(totalSeconds / 60) % 60, 'min'],
    [totalSeconds % 60, 's'],
  ];
  const shown = parts.filter(([count]) => count > 0);
  return shown.map(part => part.join(' ')).join(' ') || '0 min';
};

export const formatDistance = (metres: number, language: Language): string =>
  metres > 0 && metres < 1000
    ? `${metres} m`
    : `${formatNumber(metres / 1000, language, 2)} km`;

/** Splits a list wherever two neighbours differ. */
export const runsOf = <Item>(
  items: readonly Item[],
  alike: (a: Item, b: Item) => boolean,
): [Item, ...Item[]][] => {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const run = runs[runs.length - 1];
    if (run && alike(run[0], item)) {
      run.push(item);
    } else {
      runs.push([item]);
    }
  }
  return runs;
};

/** One exercise's sets in short: "3×8 · 60 kg, 1×5 · 70 kg". */
export const formatSets = (
  sets: readonly ExerciseSet[],
  language: Language,
): string =>
  runsOf(sets, (a, b) => a.reps === b.reps && a.weightKg === b.weightKg)
    .map(run => {
      const {reps, weightKg} = run[0];
      const load = ` · ${formatNumber(weightKg, language, 1)} kg`;
      return `${run.length}×${reps}${weightKg ? load : ''}`;
    })
    .join(', ');
