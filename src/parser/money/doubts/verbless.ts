import type {Role} from '../../lexicon/roles';
import {before, isTerse, nearby, plays, type Token} from '../../text/token';
import {namesPurchase} from '../things';
import {type Doubt, isInHardCurrency} from './doubt';

/** In cents: so much is not booked on the strength of unknown words alone. */
const LARGE = 20_000;
const KNOWN_VERBS: Role[] = [
  'spend',
  'receive',
  'transfer',
  'copula',
  'auxiliary',
  'expense',
];

/** "Pocket money 25" is given by some and got by others; a "pension contribution" is no pension. */
const couldGoEitherWay: Doubt = ({sentence: {tokens}, isTaught}) =>
  !isTaught &&
  tokens.some(
    ({is, next}) =>
      is.income &&
      (is.expense ??
        (is.income !== 'refund' && (next.is.bill ?? next.is.expense))),
  );

/** "Next size nappies = 3", "glaze: cone 6, dip 3 sec": the line has other uses for a bare number. */
const couldBeSetting: Doubt = ({sentence: {tokens}, amount}) =>
  amount.form === 'bare' &&
  (tokens.some(({is, next}) => is.label && is.note && !next.numeral) ||
    (tokens.some(token => token.text === ':') &&
      tokens.some(token => token.numeral && !token.inFigure)));

/** "Dinner 7.30 Friday". Italian prices have a comma, so there the point alone raises the doubt. */
const couldBeClockTime: Doubt = ({sentence: {has, past, language}, amount}) =>
  amount.form === 'priced' &&
  !past &&
  /^([6-9]|1\d|2[0-3])\.(00|15|30|45)$/.test(amount.largest.first.text) &&
  (has.weekday ??
    (language === 'it' &&
      (has.sport ?? has.with ?? has.healthKind ?? has.day)));

const isDenial = ({is, claimed}: Token): unknown =>
  is.negation && !is.correction && !claimed;

/** A negation before the figure, or a "not yet" after it. */
const isDenied: Doubt = ({sentence: {tokens, has}, amount: {largest}}) =>
  has.negation &&
  (nearby(largest.first, 'prev', 8, isDenial) ??
    tokens
      .slice(largest.last.index)
      .some(
        token =>
          (token.is.negation && token.next.kind === 'edge') ||
          (isDenial(token) &&
            (token.tense === 'past' ||
              token.prev.is.about ||
              nearby(token, 'next', 3, it => it.tense === 'past'))),
      ));

/** "Zia Franca 150 euro": who gave it to whom? */
const opensWithPerson: Doubt = ({
  sentence: {tokens},
  amount: {
    largest: {first},
  },
}) =>
  tokens[0]?.is.person &&
  first.index <= 2 &&
  !tokens.slice(0, first.index).some(token => token.is.expense);

/** "Mi ha riaccreditato", with a verb that the lexicon lacks. */
const isDoneToWriter: Doubt = ({sentence: {has}}) => has.toMe === 'before';

/** "Bancomat 40" may be a withdrawal. */
const namesOnlyWallet: Doubt = ({sentence: {tokens, has}, isTaught}) =>
  has.wallet &&
  !isTaught &&
  tokens.every(token => token.claimed || plays(token, 'wallet', 'stop'));

const opensTask = (token: Token): unknown => {
  const {is, prev, term} = token;
  const opensClause =
    prev.kind === 'edge' || prev.is.pause || (prev.is.from && prev.is.at);
  return (
    term.verbForm === 'infinitive' &&
    opensClause &&
    (is.task || !term.listed) &&
    !namesPurchase(token)
  );
};

/** "89€, cercarla usata": there is still something to do. */
const leavesTask: Doubt = ({sentence: {tokens}}) => tokens.some(opensTask);

/** "Told the customer 150", "fatti 186 col taxi": something was done with the figure, and it may not be paying. */
const hasStrangeVerb: Doubt = ({sentence: {tokens, past}, amount: {largest}}) =>
  past &&
  tokens.slice(0, largest.first.index).some(token => {
    const governsFigure =
      token.next.inFigure && !tokens.slice(0, token.index).some(namesPurchase);
    return (
      token.tense === 'past' &&
      !plays(token, ...KNOWN_VERBS) &&
      (governsFigure ||
        nearby(token, 'next', 8, it => plays(it, 'payer', 'toMe')))
    );
  });

/** "Offerte to the hotel" says where something unknown went, not what it was. */
const isDestination = (token: Token): boolean => {
  const {is, prev} = before(token, 'article');
  return !token.is.shop && !!is.to && prev.kind === 'word' && !prev.listed;
};

const isByFigure = (token: Token): unknown =>
  token.next.is.pause ??
  nearby(token, 'next', 7, it => it.inFigure) ??
  nearby(token, 'prev', 4, it => it.inFigure);

/** A figure needs a thing that it plainly is the price of, or a short line and a modest size. */
const isUnexplained: Doubt = ({sentence, amount, isTaught}) => {
  const {tokens, has, past} = sentence;
  const things = tokens.filter(namesPurchase);
  const isModest = amount.cents < LARGE;
  const explains = (thing: Token): unknown =>
    !isDestination(thing) &&
    isByFigure(thing) &&
    (thing.is.expense || isModest || isTerse(sentence));
  if (isTaught || has.bill || things.some(explains)) {
    return false;
  }
  const isPlain = things.length > 0 || !(has.self ?? has.copula ?? past);
  return (
    !isTerse(sentence) ||
    !isPlain ||
    (!isModest && (isInHardCurrency(amount) || !amount.currency))
  );
};

/** "The plumber comes Friday, 80". */
const liesAhead: Doubt = ({sentence: {tokens, past}, amount: {largest}}) =>
  !past &&
  tokens.some(
    ({tense, is, text, index}) =>
      tense === 'future' &&
      !is.spend &&
      !text.endsWith('ing') &&
      index < largest.first.index,
  );

export const WITHOUT_VERB = [
  couldGoEitherWay,
  couldBeSetting,
  couldBeClockTime,
  isDenied,
];
export const OF_EXPENSE_WITHOUT_VERB = [
  opensWithPerson,
  isDoneToWriter,
  namesOnlyWallet,
  leavesTask,
  liesAhead,
  hasStrangeVerb,
  isUnexplained,
];
