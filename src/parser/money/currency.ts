import type {Setting} from '../readers/setting';
import {before, endsClause, type Sentence, type Token} from '../text/token';
import {namesPurchase} from './things';

/** "Lost three pounds", "two pounds of beans", "bench 200 pounds". */
const isWeight = (
  unit: Token,
  {tokens, has}: Sentence,
  setting: Setting,
): boolean => {
  if (!unit.is.kilos) {
    return false;
  }
  if (unit.next.is.of) {
    return (
      unit.next.next.is.expense === 'groceries' ||
      tokens.some(token => token !== unit && token.is.currency)
    );
  }
  // "7 pounds 2 ounces".
  if (unit.next.numeral && unit.next.next.is.unit) {
    return true;
  }
  // "A 5 pound bass", but "a 5 pound note".
  if (
    !unit.text.endsWith('s') &&
    unit.prev.prev.is.article &&
    !setting.money &&
    !namesPurchase(unit.next) &&
    unit.next.kind === 'word' &&
    !unit.next.is.stop
  ) {
    return true;
  }
  const isOfBody =
    !!has.measure ||
    !!has.exercise ||
    (!!before(unit.prev, 'about').is.slimming && !has.wallet) ||
    (setting.body && !tokens.some(namesPurchase)) ||
    !!unit.next.is.slimming;
  return isOfBody && !setting.money;
};

export const currencyOf = ({is}: Token): string | null =>
  is.currency ?? is.maybeCurrency ?? null;

/** "65e" and "spent 12 PEN", but not "3 e 50" or "12 pen". */
const isMeantAsCurrency = (unit: Token, setting: Setting): boolean =>
  !!unit.is.maybeCurrency &&
  (unit.glued
    ? !unit.next.glued || endsClause(unit.next)
    : unit.text.length > 1 && unit.next.kind === 'edge' && setting.money);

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
  return (unit.is.currency || isMeantAsCurrency(unit, setting)) &&
    !belongsToNext &&
    (!unit.is.each || unit.prev.prev.is.spend === 'paid') &&
    !isWeight(unit, sentence, setting)
    ? unit
    : null;
};

export const currencyBefore = ({prev: unit}: Token): Token | null => {
  const isCode =
    unit.is.maybeCurrency &&
    unit.text.length > 1 &&
    unit.prev.is.spend === 'paid';
  return (unit.is.currency || isCode) && !unit.claimed && !unit.is.kilos
    ? unit
    : null;
};
