import {
  after,
  claim,
  gather,
  isWhole,
  nearby,
  type Sentence,
  type Token,
} from '../text/token';
import {afterColon} from './clock';
import {
  fractionAfter,
  quantityAt,
  repeatsBefore,
  sumOrNone,
  unitAfter,
} from './quantity';
import type {Setting} from './setting';

/** Below this, a bare "m" in a workout is minutes. */
const FEWEST_METRES = 100;
const LONGEST_K = 200;

const isKilometres = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
): boolean => {
  const unit = first.next;
  if (
    first.value > LONGEST_K ||
    first.prev.is.currency ||
    unit.next.is.currency ||
    unit.next.is.unit
  ) {
    return false;
  }
  const isTimed = sentence.tokens.some(
    token => afterColon(token) || token.is.seconds === '60',
  );
  return !setting.money && (setting.sport || (isTimed && !setting.work));
};

const isCovered = (
  first: Token,
  unit: Token,
  sentence: Sentence,
  setting: Setting,
): boolean => {
  if (unit.is.scale) {
    return isKilometres(first, sentence, setting);
  }
  if (unit.text === 'mi') {
    return sentence.language === 'en' && first.numeral !== null;
  }
  if (unit.is.metres !== '1') {
    return true;
  }
  if (!unit.is.seconds) {
    return setting.sport || first.value >= FEWEST_METRES || first.prev.claimed;
  }
  const isLength =
    first.value >= FEWEST_METRES ||
    (sentence.has.inLanes && first.value % 25 === 0) ||
    (repeatsBefore(first) && first.value >= 20);
  return setting.sport && !!isLength && first.prev.is.seconds !== '3600';
};

const legAt = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
): number | null => {
  const quantity = quantityAt(first);
  const unit = quantity && unitAfter(quantity);
  if (
    !quantity ||
    !unit?.is.metres ||
    !isCovered(first, unit, sentence, setting)
  ) {
    return null;
  }
  const fraction = fractionAfter(unit);
  const rest = after(unit, 'and');
  const metres =
    unit.is.metres === '1000' &&
    unit.next.is.and &&
    isWhole(rest, 100, 999) &&
    !rest.next.is.metres &&
    !rest.next.is.unit
      ? rest
      : null;
  const repeats = repeatsBefore(first);
  const last = fraction?.last ?? metres ?? unit;
  claim(repeats ?? first, last);

  const isRate =
    unit.next.text === '/' ||
    unit.next.is.per ||
    (first.is.article && first.prev.numeral);
  const isDimension =
    unit.is.metres === '1' &&
    (after(unit, 'of').is.dimension ||
      nearby(first, 'prev', 2, it => it.is.dimension) ||
      unit.next.text === 'd');
  return isRate || isDimension
    ? null
    : ((quantity.value + (fraction?.value ?? 0)) * Number(unit.is.metres) +
        (metres?.value ?? 0)) *
        (repeats?.value ?? 1);
};

export const readDistance = (
  sentence: Sentence,
  setting: Setting,
): number | null =>
  sumOrNone(gather(sentence, token => legAt(token, sentence, setting)));

/** The length of a race that is named, unless it is only being prepared for. */
export const raceDistance = ({tokens}: Sentence): number | null => {
  const race = tokens.find(
    token => token.is.race && !nearby(token, 'prev', 2, it => it.is.for),
  );
  return race ? Number(race.is.race) : null;
};
