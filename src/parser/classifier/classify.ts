import {CATEGORIES, type Category} from '../../domain/categories';
import type {Findings} from '../findings';
import type {Reading} from '../reading';
import {countOf} from '../text/token';
import {MOVED} from './evidence';
import {probabilities, sumLeanings} from './leanings';

import {isMereTalk} from './shape-cues';
import {evidenceOf, OUTCOMES, signsOf} from './signs';

type Verdict = Pick<Reading, 'category' | 'confidence' | 'choices'>;

const IN_DOUBT = 0.6;
const NOTHING_SAID: Verdict = {
  category: 'note',
  confidence: 0.2,
  choices: ['note', 'life', 'work'],
};
/** In log-odds. A sentence of learned words alone goes where it was taught to. */
const TAUGHT_WHOLE = 40;
/** A learned word among others counts by its share of them. */
const TAUGHT_IN_PART = 14;

const lessonOf = ({
  lessons,
  support,
  sentence,
  movement,
}: Findings): {category: Category; odds: number} | null => {
  const latest = lessons.words[0];
  // "Coffee with Anna" is no expense, however often coffee was one.
  const isIncidental =
    (lessons.share < 1 || sentence.past) && support !== 'sure';
  const isUnspent = movement.state === 'unspent' || sentence.has.intention;
  if (!latest || (latest.category === 'money' && (isIncidental || isUnspent))) {
    return null;
  }
  const others = countOf(
    sentence.tokens,
    token =>
      token.kind === 'word' &&
      !token.term.isGrammar &&
      !lessons.tokens.includes(token),
  );
  const taught = lessons.tokens.length;
  return {
    category: latest.category,
    odds:
      others === 0
        ? TAUGHT_WHOLE
        : (TAUGHT_IN_PART * taught) / (taught + others),
  };
};

/** The three likeliest categories, best first. An unclear line is most often a note or a diary line. */
const likeliest = (chances: number[]): Category[] => {
  const unclear = chances[OUTCOMES.indexOf('unclear')] ?? 0;
  const left = CATEGORIES.map(
    (category, at) =>
      (chances[at] ?? 0) +
      (category === 'note' || category === 'life' ? unclear / 2 : 0),
  );
  return [0, 1, 2].map(() => {
    const best = left.indexOf(Math.max(...left));
    left[best] = -1;
    return CATEGORIES[best] as Category;
  });
};

/** The confidence is the probability of the likeliest category, unless money would be guessed. */
export const classify = (findings: Findings): Verdict => {
  if (isMereTalk(findings)) {
    return NOTHING_SAID;
  }
  const evidence = evidenceOf(findings);
  const odds = sumLeanings(signsOf(findings, evidence), OUTCOMES);
  const moneyCue = evidence.scoreOf('money');
  const hasMoved = moneyCue >= MOVED / 2;
  const lesson = lessonOf(findings);
  if (lesson && (lesson.category === 'money' || !hasMoved)) {
    (odds[CATEGORIES.indexOf(lesson.category)] as number) += lesson.odds;
  }
  const chances = probabilities(odds);
  const choices = likeliest(chances);
  const category = choices[0] ?? 'note';

  // The rules and the leanings must agree before a transaction is made, or a stated payment passed over.
  const {amount, movement, isGuess} = findings;
  const isDisputed =
    category === 'money'
      ? isGuess || (!!amount && !hasMoved && movement.state !== 'owed')
      : !!amount && moneyCue >= MOVED;
  if (isDisputed && !choices.includes('money')) {
    choices[2] = 'money';
  }
  const confidence = Math.min(
    chances[CATEGORIES.indexOf(category)] ?? 0,
    isDisputed ? IN_DOUBT : 1,
  );
  return {category, confidence: Math.floor(100 * confidence) / 100, choices};
};
