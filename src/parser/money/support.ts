import type {Role} from '../lexicon/roles';
import {isMoneyVerb, isMoneyWord, type Setting} from '../readers/setting';
import {
  before,
  endsClause,
  isTerse,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import type {Amount} from './amount';
import type {Figure} from './figures';
import type {Movement} from './movement';
import {namesPurchase} from './things';

/** Whether the sentence's number is money at all. */
export type Support = 'sure' | 'possible' | 'none';

interface Surroundings {
  sentence: Sentence;
  setting: Setting;
  movement: Movement;
  /** The user has taught one of its words as money. */
  isTaught: boolean;
}

/** Nobody notes a price below this without its currency or its thing. */
const LEAST_NOTED = 200;
const AFTER_PRICE: Role[] = [
  'of',
  'for',
  'day',
  'weekday',
  'wallet',
  'mood',
  'filler',
  'total',
  'per',
  'each',
];

const isNear = (
  {first, last}: Figure,
  reach: number,
  test: (token: Token) => unknown,
): boolean =>
  !!(nearby(first, 'prev', reach, test) ?? nearby(last, 'next', reach, test));

const isHandedOver = (figure: Figure): boolean =>
  isNear(figure, 4, token => plays(token, 'spend', 'receive', 'give'));

/** "Yoga 45" may be minutes; "gym 45" is a fee. */
const namesThing = (token: Token): boolean =>
  namesPurchase(token) && (!token.is.sport || plays(token, 'expense', 'shop'));

/** Nothing else in the line would have a number: no sport, body or note. */
const isPlainJotting = ({sentence, setting}: Surroundings): boolean =>
  isTerse(sentence) && !setting.sport && !setting.body && !sentence.has.note;

/** A number with cents or a "k" is money unless something else is being measured. */
const isPricedMoney = (figure: Figure, surroundings: Surroundings): boolean => {
  const {
    sentence: {tokens, has},
    setting,
    movement,
    isTaught,
  } = surroundings;
  const isTarget =
    setting.work || !!(has.intention ?? has.goals ?? has.heading);
  return (
    setting.money ||
    isTaught ||
    movement.direction !== 'expense' ||
    tokens.some(namesPurchase) ||
    isHandedOver(figure) ||
    (figure.last.is.scale ? isTarget : isPlainJotting(surroundings))
  );
};

/** "Brufen 600", "LDL is 131", "emoglobina 15,1". */
const isDoseOrResult = ({first}: Figure, {tokens, has}: Sentence): boolean => {
  const isOfBody = ({is}: Token): unknown =>
    is.measure ??
    (is.healthKind === 'measurement' ||
      is.healthKind === 'medicine' ||
      (is.healthKind && first.numeral?.fraction.length === 1));
  const isResult = first.prev.is.copula && first.prev.prev.is.health;
  return (
    !!isResult ||
    (tokens.some(isOfBody) &&
      !tokens.some(isMoneyVerb) &&
      !has.shop &&
      has.expense !== 'pharmacy')
  );
};

/** "One of them", "the 3", "we were 8". */
const isTally = ({first}: Figure, setting: Setting): boolean =>
  (first.kind === 'spelled' && first.value < 3 && !first.prev.is.expense) ||
  (!!first.prev.is.copula && !!first.prev.prev.is.self) ||
  (plays(first.prev, 'of', 'article') &&
    !setting.money &&
    !(setting.past && first.prev.prev.is.expense));

/** "Gave Tom 20", "got 50 from gran", "dato 20 a Marco". */
const changesHands = (figure: Figure, sentence: Sentence): boolean => {
  const {has} = sentence;
  const isDose =
    has.measure ?? (has.healthKind === 'medicine' && has.toMe !== 'before');
  const hasParty = has.person ?? has.toMe ?? has.payer ?? isTerse(sentence);
  const isPassed = has.give ?? (has.receive && figure.last.next.is.from);
  return (
    isHandedOver(figure) &&
    figure.first.value > 2 &&
    !!isPassed &&
    !!hasParty &&
    !isDose
  );
};

const isInMoneyTalk = (
  figure: Figure,
  {sentence, setting, movement}: Surroundings,
): boolean =>
  (setting.money ||
    movement.direction === 'transfer' ||
    !!sentence.has.wallet) &&
  (isTerse(sentence) ||
    isNear(
      figure,
      5,
      token =>
        isMoneyWord(token) ||
        namesPurchase(token) ||
        plays(token, 'transfer', 'wallet'),
    ));

/** A place or a person named in passing makes no price of a number far from it. */
const namesAnything = ({sentence, isTaught}: Surroundings): boolean =>
  isTaught ||
  sentence.tokens.some(
    token =>
      namesThing(token) &&
      (!!token.is.expense || token.index === 0 || isTerse(sentence)),
  );

/** Where a price stands: by its thing, by its verb, or at an end of the line. */
const standsAsPrice = (figure: Figure, surroundings: Surroundings): boolean => {
  const {sentence} = surroundings;
  const {
    first: {prev, value},
    last: {next},
  } = figure;
  const isAtEnd = next.kind !== 'word' || plays(next, ...AFTER_PRICE);
  if (
    namesThing(before(figure.first, 'pause', 'copula', 'about', 'for', 'of')) &&
    (isAtEnd ||
      !prev.is.stop ||
      (sentence.past && !!prev.is.for && value > 4 && !!next.is.place))
  ) {
    return true;
  }
  if (sentence.has.unspent && plays(prev, 'at', 'copula', 'for', 'unspent')) {
    return value >= LEAST_NOTED || sentence.tokens.some(namesThing);
  }
  const isLedElsewhere =
    prev.is.stop &&
    !prev.claimed &&
    !prev.tense &&
    !plays(prev, 'for', 'copula', 'toMe');
  const closesLine =
    isTerse(sentence) ||
    (next.kind === 'edge' && !prev.is.stop && value < 1000);
  const isPlaced =
    !isLedElsewhere && (isAtEnd ? closesLine : prev.kind !== 'word');
  // "Preso 4 in fisica" is a mark.
  const isTaken =
    isHandedOver(figure) && !(prev.is.take && plays(next, 'in', 'to'));
  return (
    namesAnything(surroundings) &&
    (isPlaced || isTaken || plays(next, 'each', 'per', 'total'))
  );
};

const bareSupport = (figure: Figure, surroundings: Surroundings): Support => {
  const {sentence, setting} = surroundings;
  if (changesHands(figure, sentence)) {
    return 'sure';
  }
  if (isDoseOrResult(figure, sentence) || isTally(figure, setting)) {
    return 'none';
  }
  if (
    isInMoneyTalk(figure, surroundings) ||
    standsAsPrice(figure, surroundings)
  ) {
    return 'sure';
  }
  const {first, last} = figure;
  if (
    !isTerse(sentence) ||
    !endsClause(last.next) ||
    first.prev.kind !== 'word' ||
    first.prev.is.stop
  ) {
    return 'none';
  }
  const groupsThousands = /\d[.,']\d{3}$/.test(first.text);
  return groupsThousands && isPlainJotting(surroundings) ? 'sure' : 'possible';
};

export const supportFor = (
  amount: Amount | null,
  surroundings: Surroundings,
): Support => {
  switch (amount?.form) {
    case 'named':
      return 'sure';
    case 'priced':
      return isPricedMoney(amount.largest, surroundings) ? 'sure' : 'possible';
    case 'bare':
      return bareSupport(amount.largest, surroundings);
    default:
      return 'none';
  }
};
