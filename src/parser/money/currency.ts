import {CURRENCIES} from '../../domain/currencies';
import type {Wallet} from '../../domain/records';
import type {Setting} from '../readers/setting';
import {
  before,
  endsClause,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {namesPurchase} from './things';

const LEAST_LETTERED = 25;

/** "Two pounds of beans", unless those pounds are the only money there is. */
const weighsGoods = (unit: Token, {tokens}: Sentence): boolean =>
  unit.next.next.is.expense === 'groceries' ||
  tokens.some(token => token !== unit && token.is.currency);

/** "A 5 pound bass", but not "a 5 pound note". */
const describesNoun = ({text, prev, next}: Token): boolean =>
  !text.endsWith('s') &&
  !!prev.prev.is.article &&
  next.kind === 'word' &&
  !next.is.stop &&
  (!namesPurchase(next) || !!before(prev, 'article').tense);

/** "Lost three pounds", "bench 200 pounds". */
const weighsBody = (
  unit: Token,
  {tokens, has}: Sentence,
  setting: Setting,
): boolean =>
  !!(has.measure ?? has.exercise ?? unit.next.is.slimming) ||
  (!!before(unit.prev, 'about').is.slimming && !has.wallet) ||
  (setting.body && !tokens.some(namesPurchase));

const isWeight = (
  unit: Token,
  sentence: Sentence,
  setting: Setting,
): boolean => {
  if (!unit.is.kilos) {
    return false;
  }
  if (unit.next.is.of) {
    return weighsGoods(unit, sentence);
  }
  const hasOunces =
    !!unit.next.numeral && !!unit.next.next.is.unit && !unit.next.next.is.each;
  return (
    hasOunces ||
    (!setting.money &&
      (describesNoun(unit) || weighsBody(unit, sentence, setting)))
  );
};

export const currencyOf = ({is}: Token): string | null =>
  is.currency ?? is.maybeCurrency ?? is.currencyLetter ?? null;

/** The one currency on offer that a word stands for: "kr" needs a wallet to say which. */
export const settleCurrency = (
  named: string,
  held: readonly Pick<Wallet, 'currency'>[],
): string | null => {
  if (CURRENCIES.includes(named)) {
    return named;
  }
  const [only, other] = named
    .split(' ')
    .filter(code => held.some(({currency}) => currency === code));
  return only && !other ? only : null;
};

/** "65e", "spent 12 PEN" and "taxi 40 lei", but not "3 e 50" or "12 pen". */
const isMeantAsCurrency = (unit: Token, setting: Setting): boolean =>
  !!unit.is.maybeCurrency &&
  (unit.glued
    ? !unit.next.glued || endsClause(unit.next)
    : unit.text.length > 1 &&
      (endsClause(unit.next) || plays(unit.next, 'for', 'on', 'of', 'day')) &&
      (setting.money || !!nearby(unit, 'prev', 4, namesPurchase)) &&
      !(unit.is.stop && unit.next.is.of));

export const currencyAfter = (
  number: Token,
  sentence: Sentence,
  setting: Setting,
): Token | null => {
  const unit =
    number.next.is.of && (number.is.scale || number.value >= 1e6)
      ? number.next.next
      : number.next;
  const belongsToNext =
    unit.kind === 'mark' &&
    !unit.glued &&
    unit.next.glued &&
    unit.next.kind === 'digits';
  // In Italian "cad" is short for "each".
  const meansEach = unit.is.each && number.prev.is.spend !== 'paid';
  const isCurrency = unit.is.currency || isMeantAsCurrency(unit, setting);
  return isCurrency &&
    !belongsToNext &&
    !meansEach &&
    !isWeight(unit, sentence, setting)
    ? unit
    : null;
};

/** "R350", but not the "R16" of a tyre or the "N205" of a bus. */
const isLetterOfPrice = (
  {prev, text, value, next}: Token,
  {has}: Sentence,
  setting: Setting,
): boolean =>
  !!prev.is.currencyLetter &&
  !prev.prev.is.label &&
  (/[.,]/.test(text) ||
    !!next.is.scale ||
    (setting.money && !has.currency) ||
    (value >= LEAST_LETTERED && !has.currency && !!(has.expense ?? has.shop)));

export const currencyBefore = (
  number: Token,
  sentence: Sentence,
  setting: Setting,
): Token | null => {
  const {prev: unit} = number;
  const isPrefix = number.glued && !(unit.glued && unit.prev.kind !== 'mark');
  const isCode =
    unit.is.maybeCurrency &&
    unit.text.length > 1 &&
    (unit.prev.is.spend === 'paid' || isPrefix);
  const isCurrency =
    (unit.is.currency && (!unit.is.ambiguous || !!number.numeral?.fraction)) ||
    isCode ||
    (isPrefix && isLetterOfPrice(number, sentence, setting));
  return isCurrency && !unit.claimed && !unit.is.kilos ? unit : null;
};
