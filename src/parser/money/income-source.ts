import type {Senses} from '../lexicon/roles';
import {isAbout} from '../readers/setting';
import type {Sentence, Token} from '../text/token';
import {firstThatHolds, groupFor} from './groups';
import {isNoun} from './things';

/** What friends pay each other back for. */
const SHARED_COSTS = ['food', 'transport', 'bills', 'travel'];
/** What is sold on when it is no longer wanted. */
const DURABLES: Senses['expense'][] = [
  'furniture',
  'electronics',
  'clothes',
  'toys',
];

/** "Gave me 19 back". */
const isGivenBack = ({is, prev}: Token): unknown =>
  prev.inFigure && is.outcome === 'better' && is.receive;

/** "For minding the twins", "per cantare al matrimonio". */
const opensService = ({is, next}: Token): boolean =>
  !!is.for &&
  next.next.kind === 'word' &&
  (next.term.verbForm === 'infinitive' ||
    (next.text.endsWith('ing') && !next.is.expense && !next.is.stop));

export const incomeOf = (sentence: Sentence): string | undefined => {
  const {tokens, has} = sentence;
  const isOccasion =
    [has.expense, has.shop, has.destined].includes('presents') && !has.money;
  const isAdvance = tokens.some(({is}) => is.dealing && is.money);
  const isPaid = has.spend === 'paid';
  const isWage = isPaid || tokens.some(({is, prev}) => is.for && prev.inFigure);
  const isWork = isAbout(sentence, 'work');
  const isPayday =
    has.receive === 'surely' &&
    isPaid &&
    !tokens.some(token => isNoun(token) || token.is.paperwork);
  const isShareOfBill =
    !has.payer && SHARED_COSTS.includes(groupFor(has.expense ?? ''));
  const yielded = tokens.find(
    ({is}) => groupFor(is.income ?? '') === 'investments',
  );
  return firstThatHolds([
    [tokens.some(({is}) => is.income === 'refund'), 'refund'],
    [yielded, yielded?.is.income ?? ''],
    [has.loan, 'other'],
    [has.expense === 'rent', 'investments'],
    [has.income, has.income ?? ''],
    [
      (has.secondHand ?? has.spend === 'bought') &&
        !has.paperwork &&
        !has.client,
      'sales',
    ],
    [has.expense === 'insurance', 'refund'],
    [tokens.some(opensService), 'work'],
    [!has.payer && groupFor(has.expense ?? '') === 'health', 'refund'],
    [isPayday, 'salary'],
    [isOccasion && !has.payer && !isPaid, 'gifts'],
    [has.payer ?? has.paperwork ?? (isAdvance || isWork), 'work'],
    [has.repay && !(isPaid && has.for), 'refund'],
    [isShareOfBill && has.for && (has.toMe ?? has.person), 'refund'],
    [has.owed ?? tokens.some(isGivenBack), 'refund'],
    [has.for && DURABLES.includes(has.expense), 'sales'],
    [has.person && !has.shop && !has.expense, 'gifts'],
    [isWage, 'work'],
    [has.person, 'gifts'],
  ]);
};
