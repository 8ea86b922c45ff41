import type {Category} from '../domain/categories';
import type {ExerciseSet} from '../domain/records';
import {type Lessons, recall} from './learning';
import {type Amount, amountOf} from './money/amount';
import {type Figure, readFigures} from './money/figures';
import {type Ends, endsAmong} from './money/wallet-mentions';
import {claimClockTimes} from './readers/clock';
import {dropCorrectedFigures} from './readers/corrections';
import {
  type DateMention,
  findDateMentions,
  isToCome,
} from './readers/date-mentions';
import {raceDistance, readDistance} from './readers/distances';
import {readDuration} from './readers/durations';
import {type Measurement, readMeasurement} from './readers/measurements';
import {readSets} from './readers/sets';
import {type Setting, settingOf} from './readers/setting';
import type {ReadingContext} from './reading';
import type {Sentence} from './text/token';

/** All that the readers found, before a category says which of it counts. */
export interface Findings {
  sentence: Sentence;
  setting: Setting;
  lessons: Lessons;
  dates: DateMention[];
  hasDeadline: boolean;
  isToCome: boolean;
  hasClockTime: boolean;
  measurement: Measurement | null;
  sets: ExerciseSet[];
  distanceM: number | null;
  raceM: number | null;
  durationSec: number | null;
  figures: Figure[];
  /** What the figures come to, if they are money. */
  amount: Amount | null;
  /** A figure has a currency, but is zero, beyond the limit, or in money that can't be told. */
  hasUnusableFigure: boolean;
  ends: Ends;
}

/** The order matters: each reader claims its tokens, and money gets what is left. */
export const findAll = (
  sentence: Sentence,
  context: ReadingContext,
  category?: Category,
): Findings => {
  const lessons = recall(sentence, context.learned);
  const setting = settingOf(sentence, category, lessons.words[0]?.category);
  dropCorrectedFigures(sentence);
  const measurement =
    category === 'money' || category === 'training'
      ? null
      : readMeasurement(sentence, setting);
  const sets = readSets(sentence, setting);
  const dates = findDateMentions(sentence, setting.past);
  const distanceM = readDistance(sentence, setting);
  const raceM = raceDistance(sentence);
  const durationSec = readDuration(sentence, setting, distanceM ?? raceM);
  const hasClockTime = claimClockTimes(sentence, setting);
  const figures = readFigures(sentence, setting);
  const amount = amountOf(sentence, figures, context.wallets);
  return {
    sentence,
    setting,
    hasUnusableFigure: !amount && figures.some(figure => figure.currency),
    lessons,
    dates,
    hasDeadline: dates.some(date => date.isDeadline),
    isToCome: dates.some(isToCome),
    hasClockTime,
    measurement,
    sets,
    distanceM,
    raceM,
    durationSec,
    figures,
    amount,
    ends: endsAmong(sentence),
  };
};

/** The sentence turned out to be about something that no word of it said, which gives "3x10" or "45m" a meaning. */
export const needsSecondLook = (
  {sentence, setting}: Findings,
  category: Category,
): boolean =>
  sentence.numbers > 0 &&
  ((category === 'training' && !setting.sport) ||
    (category === 'work' && !setting.work) ||
    (category === 'health' && !setting.body));
