import type {Day} from './calendar';
import {runsOf} from './measures';
import type {ExerciseSet, WorkoutSession} from './records';
import {fold} from './text';

export const REPS_RANGE = {min: 1, max: 1000};
export const KILOS_RANGE = {min: 0, max: 2000, decimals: 1};

/** A place in the order of sessions. */
export interface SessionPlace {
  date: Day;
  /** The session being edited, by its own id or its entry's. A new one is last in its day. */
  editedId: string | null;
}

/** Sets in a row of one exercise. A circuit has several blocks of the same. */
export const blocksOf = <Set extends ExerciseSet>(
  sets: readonly Set[],
): [Set, ...Set[]][] => runsOf(sets, (a, b) => a.exerciseId === b.exerciseId);

/** The same set of last time, or a start to correct. */
export const suggestedSet = (
  exerciseId: string | null,
  lastTime: ExerciseSet | undefined,
): ExerciseSet => ({
  exerciseId,
  reps: lastTime?.reps ?? 10,
  weightKg: lastTime?.weightKg ?? 0,
});

export const volumeOf = (sets: readonly ExerciseSet[]): number =>
  sets.reduce((sum, {reps, weightKg}) => sum + reps * weightKg, 0);

export type Effort = Pick<WorkoutSession, 'note' | 'durationSec' | 'distanceM'>;

const SPORT_WORDS = {
  ride: /\b(bik(e|ed|ing)|(bi)?cycl\w+|ride|rode|mtb|spinning|bici\w*|ciclismo|pedal\w+)\b/,
  swim: /\b(sw[iau]m\w*|pool|nuot\w+|piscina|vasche)\b/,
  walk: /\b(walk\w*|hik(e|ed|ing)|trek\w*|cammin\w+|passeggiat\w+|escursion\w+)\b/,
  run: /\b(run\w*|ran|jog\w*|cors[aeo]|corsetta|corr\w+)\b/,
};
export type Sport = keyof typeof SPORT_WORDS;

/** A session has no field for its sport, so its note tells. */
export const sportOf = (note: string): Sport | null => {
  const words = fold(note);
  const sports = Object.keys(SPORT_WORDS) as Sport[];
  return sports.find(sport => SPORT_WORDS[sport].test(words)) ?? null;
};

export type Tempo = {kmPerHour: number} | {seconds: number; perMetres: number};

const FASTER_THAN_ON_FOOT = 22;

/** Cyclists speak of speed, runners of time for a kilometre, swimmers for 100 metres. */
export const tempoOf = ({
  note,
  durationSec,
  distanceM,
}: Effort): Tempo | null => {
  if (!durationSec || !distanceM) {
    return null;
  }
  const sport = sportOf(note);
  const kmPerHour = (distanceM * 3.6) / durationSec;
  if (sport === 'ride' || kmPerHour > FASTER_THAN_ON_FOOT) {
    return {kmPerHour};
  }
  const perMetres = sport === 'swim' ? 100 : 1000;
  return {
    perMetres,
    seconds: Math.round((durationSec * perMetres) / distanceM),
  };
};
