import type {LearnedWord} from '../../domain/records';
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
import {namesPurchase} from './purpose';

/** Whether the sentence's number is money at all. */
export type Support = 'sure' | 'possible' | 'none';

interface Surroundings {
  sentence: Sentence;
  setting: Setting;
  movement: Movement;
  lessons: LearnedWord[];
}

/** Nobody notes a price below this without its currency. */
const LEAST_NOTED = 200;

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

const isTaught = (lessons: LearnedWord[]): boolean =>
  lessons.some(lesson => lesson.category === 'money');

/** A number with cents or a "k" is money unless something else is being measured. */
const pricedSupport = (
  figure: Figure,
  {sentence, setting, movement, lessons}: Surroundings,
): Support => {
  const isPlainJotting =
    isTerse(sentence) &&
    !figure.last.is.scale &&
    !setting.sport &&
    !setting.body &&
    !sentence.has.note;
  const isBought = isTaught(lessons) || sentence.tokens.some(namesPurchase);
  const isTargeted =
    !!figure.last.is.scale &&
    (setting.work ||
      !!(sentence.has.intention ?? sentence.has.goals ?? sentence.has.heading));
  return setting.money ||
    isTargeted ||
    movement.direction !== 'expense' ||
    isBought ||
    isHandedOver(figure) ||
    isPlainJotting
    ? 'sure'
    : 'possible';
};

/** A reading or a dose is named, or the number has the one decimal of a test result. */
const isAboutBody = (number: Token, tokens: Token[]): boolean =>
  tokens.some(
    ({is}) =>
      is.measure ||
      is.healthKind === 'measurement' ||
      is.healthKind === 'medicine' ||
      (is.healthKind && number.numeral?.fraction.length === 1),
  );

/** "Brufen 600", "one of them", "the 3". */
const isDoseOrTally = (
  {first}: Figure,
  {sentence: {tokens, has}, setting}: Surroundings,
): boolean =>
  (isAboutBody(first, tokens) &&
    !tokens.some(isMoneyVerb) &&
    !has.shop &&
    has.expense !== 'pharmacy') ||
  (first.kind === 'spelled' && first.value < 3 && !first.prev.is.expense) ||
  (plays(first.prev, 'of', 'article') && !setting.money);

/** Where a price stands: at an end of the line, or by the thing or the verb. */
const standsAsPrice = (
  figure: Figure,
  sentence: Sentence,
  isTaughtWord: boolean,
): boolean => {
  const {first, last} = figure;
  const {tokens, has} = sentence;
  const isAtEnd =
    last.next.kind !== 'word' ||
    plays(
      last.next,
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
    );
  if (
    namesThing(before(first, 'pause', 'copula', 'about', 'for')) &&
    (isAtEnd || !first.prev.is.stop)
  ) {
    return true;
  }
  if (has.unspent && plays(first.prev, 'at', 'copula', 'for', 'unspent')) {
    return tokens.some(namesThing) || first.value >= LEAST_NOTED;
  }
  // A place or a person named in passing makes no price of a number far from it.
  const isBought =
    isTaughtWord ||
    (isTerse(sentence)
      ? tokens.some(namesThing)
      : tokens.some(
          token => token.is.expense || (token.index === 0 && namesThing(token)),
        ));
  const isIntroduced =
    first.prev.is.stop &&
    !first.prev.claimed &&
    !plays(first.prev, 'for', 'copula', 'toMe', 'tense', 'article');
  const isPlaced = isAtEnd
    ? isTerse(sentence) ||
      (last.next.kind === 'edge' && !first.prev.is.stop && first.value < 1000)
    : first.prev.kind !== 'word';
  return (
    isBought &&
    ((isHandedOver(figure) && !(first.prev.is.take && last.next.is.in)) ||
      (!isIntroduced && isPlaced))
  );
};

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

const bareSupport = (figure: Figure, surroundings: Surroundings): Support => {
  const {sentence, setting, movement, lessons} = surroundings;
  const {has} = sentence;
  if (changesHands(figure, sentence)) {
    return 'sure';
  }
  if (isDoseOrTally(figure, surroundings)) {
    return 'none';
  }
  const isMoneyTalk =
    setting.money || movement.direction === 'transfer' || !!has.wallet;
  const isBesideMoney = isNear(
    figure,
    5,
    token =>
      isMoneyWord(token) ||
      namesPurchase(token) ||
      plays(token, 'transfer', 'wallet'),
  );
  const isPrice = standsAsPrice(figure, sentence, isTaught(lessons));
  const isPerThing =
    plays(figure.last.next, 'each', 'per', 'total') &&
    sentence.tokens.some(namesThing);

  if (
    (isMoneyTalk && (isTerse(sentence) || isBesideMoney)) ||
    isPrice ||
    isPerThing
  ) {
    return 'sure';
  }
  const {first, last} = figure;
  if (
    !isTerse(sentence) ||
    !endsClause(last.next) ||
    first.prev.kind === 'edge' ||
    first.prev.text === '-' ||
    first.prev.is.stop
  ) {
    return 'none';
  }
  const isGrouped =
    /\d[.,']\d{3}$/.test(first.text) &&
    !has.note &&
    !setting.sport &&
    !setting.body;
  return isGrouped ? 'sure' : 'possible';
};

export const supportFor = (
  amount: Amount | null,
  surroundings: Surroundings,
): Support => {
  switch (amount?.form) {
    case 'named':
      return 'sure';
    case 'priced':
      return pricedSupport(amount.largest, surroundings);
    case 'bare':
      return bareSupport(amount.largest, surroundings);
    default:
      return 'none';
  }
};
