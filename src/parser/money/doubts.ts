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
import {
  bringsIn,
  isByAnother,
  isPaidByAnother,
  subjectOf,
  takesOut,
} from './verbs';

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
const FORTUNE = 10_000_000;

const goesBothWays: Doubt = ({sentence, movement: {verbs}}) =>
  verbs.some(bringsIn) &&
  verbs.some(takesOut) &&
  sentence.has.income !== 'refund';

const isInHardCurrency = ({currency}: Amount): boolean =>
  /^(EUR|USD|GBP|CHF)$/.test(currency ?? '');

/** "The house down the road sold for 450k". */
const isFortune: Doubt = ({amount}) =>
  amount.cents >= FORTUNE &&
  (isInHardCurrency(amount) || amount.largest.last.is.scale);

const isShared: Doubt = ({sentence: {has}}) => has.shared && !has.total;

const isAnothersMoney: Doubt = ({
  sentence: {tokens},
  movement: {verbs, direction},
}) =>
  verbs.some(isPaidByAnother) ||
  tokens.some(
    token =>
      token.is.receive &&
      !token.is.give &&
      !token.is.income &&
      subjectOf(token)?.is.person,
  ) ||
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

/** "To the hotel" says where something went, not what it was. */
const isDestination = (token: Token): unknown =>
  !token.is.shop &&
  before(token, 'article').is.to &&
  before(token, 'article').prev.kind === 'word' &&
  !before(token, 'article').prev.listed;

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
        !isDestination(token) &&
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
    (amount.cents >= LARGE && isInHardCurrency(amount))
  );
};

/** "Bancomat 40" may be a withdrawal. */
const namesOnlyWallet: Doubt = ({sentence: {tokens, has}, isTaught}) =>
  has.wallet &&
  !isTaught &&
  tokens.every(token => token.claimed || token.is.wallet || token.is.stop);

/** "Told the customer 150", "fatti 186 col taxi": something was done with the figure, and not known to be paying. */
const hasStrangeVerb: Doubt = ({sentence: {tokens}, amount: {largest}}) =>
  tokens.some(
    token =>
      token.tense === 'past' &&
      token.index < largest.first.index &&
      !plays(
        token,
        'spend',
        'copula',
        'auxiliary',
        'receive',
        'transfer',
        'expense',
      ) &&
      (token.next.inFigure
        ? token.index === 0 || !tokens.slice(0, token.index).some(namesPurchase)
        : !!nearby(token, 'next', 8, it => it.is.payer ?? it.is.toMe)),
  );

/** "Cone 6, dip 3 sec", "boiler swap at 64": the line has other uses for a bare number. */
const isAmongOtherFigures: Doubt = ({sentence: {tokens}, amount}) =>
  amount.form === 'bare' &&
  tokens.some(token => token.text === ':') &&
  tokens.some(token => token.numeral && !token.inFigure);

/** "My CD matured and paid 310 interest", "Kroger 61 with my coupons". */
const mixesIncomeAndSpending: Doubt = ({
  sentence: {tokens, has},
  movement: {direction, verbs},
}) =>
  direction === 'expense'
    ? tokens.some(
        token => token.is.income && !token.is.expense && token.prev.inFigure,
      )
    : verbs.length === 0 &&
      !has.receive &&
      has.income !== 'refund' &&
      tokens.some(token => token.is.income && token.prev.prev.is.with);

/** "Mrs Holt paid cash", "paid me gas bill": who paid whom? */
const hasUnclearParty: Doubt = ({movement: {verbs}}) =>
  verbs.some(verb => {
    const {prev, next} = verb;
    const isNamed =
      prev.kind === 'word' &&
      !prev.listed &&
      next.kind === 'word' &&
      !next.claimed &&
      !next.is.toMe &&
      !prev.prev.is.self;
    const isDialect =
      next.is.toMe && next.next.kind === 'word' && namesPurchase(next.next);
    return (
      verb.is.give &&
      (isDialect || (isNamed && takesOut(verb) && plays(next, 'wallet', 'for')))
    );
  });

/** "Americano lasciato 20", "deposit returned 500": with no "I", either side may have done it. */
const lacksGiver: Doubt = ({
  sentence: {tokens, has},
  movement: {verbs, direction},
}) =>
  verbs.length === 0 &&
  direction === 'expense' &&
  !has.self &&
  tokens.some(
    ({is, prev, next}) =>
      is.give &&
      (is.spend === 'returned'
        ? !has.to
        : prev.index === 0 &&
          prev.kind === 'word' &&
          !prev.term.isGrammar &&
          !plays(prev, 'bill', 'money') &&
          next.inFigure),
  );

/** "Borrowed from me and still owes 1,500". */
const isPartlyOwed: Doubt = ({sentence: {tokens}, amount: {largest}}) =>
  nearby(
    largest.first,
    'prev',
    2,
    token => token.is.owed === 'in' || token.is.owed === 'out',
  ) && tokens.some(token => token.is.spend ?? token.is.receive);

/** "Sent each of the 4 children 25", and a price that may have been taken for a count. */
const mayBeMiscounted: Doubt = ({sentence: {tokens}, amount: {prices}}) =>
  tokens.some(token => {
    const isUnused =
      token.inFigure &&
      !!token.numeral &&
      !prices.some(
        ({first, last}) =>
          first.index <= token.index && token.index <= last.index,
      );
    return (
      (token.is.each && token.next.is.of) ||
      (isUnused &&
        prices.length > 1 &&
        token.prev.is.expense &&
        token.next.is.expense)
    );
  });

const ALWAYS = [
  isFortune,
  goesBothWays,
  isShared,
  isAnothersMoney,
  mixesIncomeAndSpending,
  hasUnclearParty,
  lacksGiver,
  isPartlyOwed,
  mayBeMiscounted,
];
const WITHOUT_VERB = [
  couldGoEitherWay,
  couldBeSize,
  isDenied,
  isAmongOtherFigures,
];
const OF_EXPENSE_WITHOUT_VERB = [
  opensWithPerson,
  isDoneToWriter,
  landsInWallet,
  leavesTask,
  namesOnlyWallet,
  hasStrangeVerb,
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
