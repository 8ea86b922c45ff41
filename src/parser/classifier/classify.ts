import type {Category} from '../../domain/categories';
import type {Findings} from '../findings';
import kinds from '../lexicon/leanings/kinds';
import sums from '../lexicon/leanings/sums';
import type {Amount} from '../money/amount';
import {isInDoubt} from '../money/doubts';
import type {Reading} from '../reading';
import type {Sentence} from '../text/token';
import {type Chances, chancesFrom, type Flow, isOwed} from './kinds';
import {probabilities, type Signs, weigherOf} from './leanings';
import {addLesson, looksTaught} from './lessons';
import {withinLimits} from './limits';
import {signsOf, sumSigns} from './signs';

export interface Verdict
  extends Pick<Reading, 'category' | 'confidence' | 'choices'> {
  /** What became of the money, if the sentence is taken as Money. */
  flow: Flow;
  /** Null where the sentence's numbers are no money. */
  amount: Amount | null;
}

/** Whether the figures that were taken for an amount are money at all. */
export const SUMS = ['money', 'other'] as const;

const LIKELY_SUM = 0.5;
const IN_DOUBT = 0.6;
/** A wrong transaction costs more than a wrong shelf, so its chance counts to this power. */
const CAUTION = 5;

const weighKinds = weigherOf(kinds);
const weighSum = weigherOf(sums);

/** "Pounds" may be a weight, and "32c" a seat. */
const namesCurrency = ({form, largest: {last}}: Amount): boolean =>
  form === 'named' && !last.is.kilos && !(last.is.cent && last.is.ambiguous);

/** How likely it is that the figures are money, were the sentence of this category. */
const chanceOfSum = (
  amount: Amount,
  signs: Signs[],
  category: Category,
): number =>
  namesCurrency(amount)
    ? 1
    : probabilities(weighSum(sumSigns(amount, signs, category)))[0] ?? 0;

const choicesLedBy = (first: Category, {choices}: Chances): Category[] =>
  [...new Set([first, ...choices])].slice(0, 3);

const hasMoved = ({choices, flow}: Chances): boolean =>
  choices[0] === 'money' && !isOwed(flow);

const oddsOf = (findings: Findings, signs: Signs[]): number[] =>
  withinLimits(weighKinds(signs), findings);

/** "Work: gate 4". */
const declaredIn = ({tokens}: Sentence): Category | undefined =>
  tokens[0]?.next.text === ':' ? tokens[0].is.declares : undefined;

/** Neither a heading nor a lesson turns a payment into something else. */
const chancesOf = (findings: Findings, signs: Signs[]): Chances => {
  const {sentence, amount, lessons} = findings;
  const unaided = chancesFrom(oddsOf(findings, signs));
  const isPayment = amount && hasMoved(unaided);
  const declared = isPayment ? undefined : declaredIn(sentence);
  if (declared) {
    return {...unaided, choices: choicesLedBy(declared, unaided), ofFirst: 1};
  }
  const lesson = lessons.words.length > 0 ? lessons.words[0] : undefined;
  if (!lesson || (isPayment && lesson.category !== 'money')) {
    return unaided;
  }
  const odds = oddsOf(
    findings,
    signsOf(findings, looksTaught(findings, lesson)),
  );
  addLesson(odds, findings, lesson);
  return chancesFrom(odds);
};

const moneyConfidence = (
  findings: Findings,
  amount: Amount,
  {flow, ofFlow}: Chances,
  asMoney: number,
): number => {
  const chance = asMoney * ofFlow * amount.chance;
  return Math.min(
    isOwed(flow) ? chance : chance ** CAUTION,
    isInDoubt(findings, amount, flow) ? IN_DOUBT : 1,
  );
};

/** The confidence is the chance of the likeliest category; of Money, that its way and its amount are right too. */
export const classify = (findings: Findings, answer?: Category): Verdict => {
  const signs = signsOf(findings);
  const chances = chancesOf(findings, signs);
  const {choices, flow} = chances;
  const category = answer ?? choices[0] ?? 'note';
  const isMoney = category === 'money';
  let {amount} = findings;
  let confidence = answer ? 1 : chances.ofFirst;

  if (amount) {
    const isTold = isMoney && (!!answer || findings.lessons.words.length > 0);
    const asSum = isTold ? 1 : chanceOfSum(amount, signs, category);
    const isSum =
      namesCurrency(amount) || asSum * (isMoney ? confidence : 1) > LIKELY_SUM;
    amount = isSum ? amount : null;
    if (amount && isMoney && !answer) {
      confidence = moneyConfidence(
        findings,
        amount,
        chances,
        Math.min(confidence, asSum),
      );
    }
  }
  return {
    category,
    confidence: Math.floor(100 * confidence) / 100,
    choices: answer ? choicesLedBy(answer, chances) : choices,
    flow,
    amount,
  };
};
