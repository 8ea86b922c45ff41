import {
  before,
  isTerse,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import type {Amount} from './amount';
import type {Movement} from './movement';
import {namesPurchase} from './purpose';
import {bringsIn, isByAnother, isPaidByAnother, takesOut} from './verbs';

interface Claim {
  sentence: Sentence;
  amount: Amount;
  movement: Movement;
  /** The user has taught one of its words as money. */
  isTaught: boolean;
}

type Doubt = (claim: Claim) => unknown;

/** In cents: so much is not booked on the strength of unknown words alone. */
const LARGE = 20_000;

const goesBothWays: Doubt = ({sentence, movement: {verbs}}) =>
  verbs.some(bringsIn) &&
  verbs.some(takesOut) &&
  sentence.has.income !== 'refund';

const isShared: Doubt = ({sentence: {has}}) => has.shared && !has.total;

const isAnothersMoney: Doubt = ({
  sentence: {tokens},
  movement: {verbs, direction},
}) =>
  verbs.some(isPaidByAnother) ||
  (direction === 'expense' &&
    verbs.length === 0 &&
    tokens.some(token => token.is.give && isByAnother(token)));

/** "Pocket money 25" is given by some and got by others. */
const couldGoEitherWay: Doubt = ({sentence: {tokens}, isTaught}) =>
  !isTaught && tokens.some(token => token.is.income && token.is.expense);

/** Not the "no" of a correction or of "no regrets". */
const isDenial = ({is, claimed}: Token): unknown =>
  is.negation && !is.correction && !claimed;

/** "Next size nappies = 3". */
const couldBeSize: Doubt = ({sentence: {tokens}, amount}) =>
  amount.form === 'bare' &&
  tokens.some(token => token.is.label && token.is.note && !token.next.numeral);

const isDenied: Doubt = ({amount: {largest}}) =>
  nearby(largest.first, 'prev', 8, isDenial) ??
  nearby(
    largest.last.next.is.pause ? largest.last.next : largest.last,
    'next',
    4,
    isDenial,
  );

/** "Zia Franca 150 euro": who gave it to whom? */
const opensWithPerson: Doubt = ({sentence: {tokens}, amount: {largest}}) =>
  tokens[0]?.is.person &&
  largest.first.index <= 2 &&
  !tokens.slice(0, largest.first.index).some(token => token.is.expense);

/** "Mi ha riaccreditato", with a verb that the lexicon lacks. */
const isDoneToWriter: Doubt = ({sentence: {has}}) => has.toMe === 'before';

/** "1,104 sul conto", "400 from one account to the other". */
const landsInWallet: Doubt = ({sentence: {tokens}}) =>
  tokens.some(
    token =>
      token.is.wallet &&
      token.is.wallet !== 'card' &&
      token.is.wallet !== 'cash' &&
      (token.is.wallet === 'savings' ||
        plays(before(token, 'possessive', 'article'), 'to', 'on', 'in')),
  );

/** "89€, cercarla usata": there is still something to do. */
const leavesTask: Doubt = ({sentence: {tokens}}) =>
  tokens.some(
    token =>
      !token.term.isGrammar &&
      !namesPurchase(token) &&
      token.term.verbForm === 'infinitive' &&
      (token.is.task || !token.listed) &&
      (token.prev.is.pause ||
        token.prev.kind === 'edge' ||
        (token.prev.is.from && token.prev.is.at)),
  );

const isByFigure = (token: Token): unknown =>
  nearby(token, 'next', 7, it => it.inFigure) ??
  nearby(token, 'prev', 4, it => it.inFigure) ??
  token.next.is.pause;

/** A figure needs a thing that it plainly is the price of, or a short line and a modest size. */
const isUnexplained: Doubt = ({sentence, amount, isTaught}) => {
  const {tokens, has} = sentence;
  if (
    isTaught ||
    has.bill ||
    tokens.some(
      token =>
        namesPurchase(token) &&
        isByFigure(token) &&
        (token.is.expense || amount.cents < LARGE || isTerse(sentence)),
    )
  ) {
    return false;
  }
  const isPlain =
    tokens.some(namesPurchase) || !(has.self ?? has.copula ?? sentence.past);
  return (
    !isTerse(sentence) ||
    !isPlain ||
    (amount.cents >= LARGE &&
      amount.currency !== null &&
      /^(EUR|USD|GBP|CHF)$/.test(amount.currency))
  );
};

const ALWAYS = [goesBothWays, isShared, isAnothersMoney];
const WITHOUT_VERB = [couldGoEitherWay, couldBeSize, isDenied];
const OF_EXPENSE_WITHOUT_VERB = [
  opensWithPerson,
  isDoneToWriter,
  landsInWallet,
  leavesTask,
  isUnexplained,
];

/** Whether a transaction made from this reading would be a guess. */
export const isGuesswork = (claim: Claim): boolean => {
  const {state, direction} = claim.movement;
  const doubts = [
    ...ALWAYS,
    ...(state === 'implied' ? WITHOUT_VERB : []),
    ...(state === 'implied' && direction === 'expense'
      ? OF_EXPENSE_WITHOUT_VERB
      : []),
  ];
  return (
    state !== 'owed' &&
    (claim.amount.doubtful || doubts.some(doubt => doubt(claim)))
  );
};
