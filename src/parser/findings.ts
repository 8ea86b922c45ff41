import type {Category} from '../domain/categories';
import type {ExerciseSet} from '../domain/records';
import {type Lessons, recall} from './learning';
import {type Amount, amountOf} from './money/amount';
import {isGuesswork} from './money/doubts';
import {readFigures} from './money/figures';
import {type Movement, readMovement} from './money/movement';
import {type Support, supportFor} from './money/support';
import {readWallets, type WalletUse} from './money/wallets';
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
  hasClockTime: boolean;
  measurement: Measurement | null;
  sets: ExerciseSet[];
  distanceM: number | null;
  raceM: number | null;
  durationSec: number | null;
  amount: Amount | null;
  /** A figure has a currency, but is zero, beyond the limit, or in money that can't be told. */
  hasUnusableFigure: boolean;
  support: Support;
  /** A transaction made of the amount would be a guess. */
  isGuess: boolean;
  wallets: WalletUse;
  movement: Movement;
}

/** The order matters: each reader claims its tokens, and money gets what is left. */
export const findAll = (
  sentence: Sentence,
  context: ReadingContext,
): Findings => {
  const lessons = recall(sentence, context.learned);
  const setting = settingOf(
    sentence,
    context.category,
    lessons.words[0]?.category,
  );
  dropCorrectedFigures(sentence);
  const measurement =
    context.category === 'money' || context.category === 'training'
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
  const hasDeadline = dates.some(date => date.isDeadline);
  const wallets = readWallets(sentence);
  const movement = readMovement(
    sentence,
    wallets,
    lessons.words,
    hasDeadline || (!sentence.past && dates.some(isToCome)),
  );
  const isTaught = lessons.words.some(lesson => lesson.category === 'money');
  const support = supportFor(amount, {sentence, setting, movement, isTaught});
  const isGuess =
    !!amount &&
    (support !== 'sure' || isGuesswork({sentence, amount, movement, isTaught}));
  return {
    sentence,
    setting,
    hasUnusableFigure: !amount && figures.some(figure => figure.currency),
    support,
    isGuess,
    lessons,
    dates,
    hasDeadline,
    hasClockTime,
    measurement,
    sets,
    distanceM,
    raceM,
    durationSec,
    amount,
    wallets,
    movement,
  };
};

/** The sentence turned out to be about something that no word of it said, which gives "3x10" or "45m" a meaning. */
export const needsSecondLook = (
  {sentence, setting}: Findings,
  category: Category,
): boolean =>
  sentence.hasNumber &&
  ((category === 'training' && !setting.sport) ||
    (category === 'work' && !setting.work) ||
    (category === 'health' && !setting.body));
