import {
  after,
  claim,
  endsClause,
  gather,
  isMeasured,
  isWhole,
  nearby,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {afterColon} from './clock';
import {
  fractionAfter,
  isElided,
  mayOpenQuantity,
  opensWithOne,
  type Quantity,
  quantityAt,
  repeatsBefore,
  sumOrNone,
  unitAfter,
} from './quantity';
import type {Setting} from './setting';

/** Below this, a bare "m" in a workout is minutes. */
const FEWEST_METRES = 100;
const LONGEST_K = 200;
const RACE_KILOMETRES = [5, 10, 15, 20, 21];
/** In tokens: only in a short line does a time belong to the length beside it. */
const LONGEST_LOG = 40;

const isTimed = ({tokens}: Sentence): boolean =>
  tokens.length <= LONGEST_LOG &&
  tokens.some(
    token =>
      afterColon(token) || (Number(token.is.seconds) >= 60 && !token.is.metres),
  );

/** "My first 10K", "the Rodeo 5k", but not "a 10k bonus". */
const namesRace = (first: Token): boolean =>
  RACE_KILOMETRES.includes(first.value) &&
  (first.next.next.kind !== 'word' || !!first.next.next.is.stop) &&
  (!first.prev.is.stop || !!first.prev.is.article) &&
  !!nearby(first, 'prev', 2, it => it.is.ordinal ?? it.is.article);

/** "5k" on foot, and not "5k saved" or "10k steps". */
const meansKilometres = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
): boolean =>
  first.value <= LONGEST_K &&
  !first.prev.is.currency &&
  !(plays(first.next.next, 'currency', 'unit') && isMeasured(first.next)) &&
  !setting.money &&
  (setting.sport || (!setting.work && (isTimed(sentence) || namesRace(first))));

/** "400m" and not "45m", which is minutes. */
const meansMetres = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
): boolean => {
  const isRepeated = repeatsBefore(first) !== null && first.value >= 20;
  const isLength =
    first.value >= FEWEST_METRES ||
    (sentence.has.inLanes && first.value % 25 === 0);
  return (
    first.prev.is.seconds !== '3600' &&
    (isRepeated ||
      (!!isLength &&
        (setting.sport || isTimed(sentence) || first.value >= 1000)))
  );
};

const isLength = (
  first: Token,
  unit: Token,
  sentence: Sentence,
  setting: Setting,
): boolean => {
  if (unit.is.scale) {
    return meansKilometres(first, sentence, setting);
  }
  if (unit.is.seconds) {
    return meansMetres(first, sentence, setting);
  }
  return (
    Number(unit.is.metres) > 1 ||
    setting.sport ||
    (first.value >= FEWEST_METRES && !setting.work) ||
    first.prev.claimed
  );
};

/** What trails a unit, in metres: "tre chilometri e mezzo", "due chilometri e trecento". */
const remainderAfter = (unit: Token): Quantity | null => {
  const fraction = fractionAfter(unit);
  if (fraction) {
    return isMeasured(fraction.last)
      ? null
      : {...fraction, value: fraction.value * Number(unit.is.metres)};
  }
  const rest = unit.next.next;
  const isRest =
    unit.is.metres === '1000' &&
    unit.next.is.beforeCents &&
    isWhole(rest, 1, 999) &&
    (endsClause(rest.next) || !!rest.next.is.in);
  return isRest
    ? {value: Number(`${rest.value}`.padEnd(3, '0')), last: rest}
    : null;
};

/** Not a speed, a length of cable or a height climbed. */
const isCovered = (first: Token, unit: Token): boolean => {
  const isRate =
    unit.next.text === '/' ||
    unit.next.is.per ||
    (first.is.article && first.prev.numeral);
  const isDimension =
    Number(unit.is.metres) <= 1 &&
    (after(unit, 'of').is.dimension ||
      nearby(first, 'prev', 2, it => it.is.dimension));
  return !isRate && !isDimension;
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
    !isLength(first, unit, sentence, setting)
  ) {
    return null;
  }
  const rest = remainderAfter(unit);
  const repeats = repeatsBefore(first);
  claim(repeats ?? first, rest?.last ?? unit);
  return isCovered(first, unit)
    ? (quantity.value * Number(unit.is.metres) + (rest?.value ?? 0)) *
        (repeats?.value ?? 1)
    : null;
};

/** A leg with no number or no unit of its own. */
const shortLegAt = (
  token: Token,
  {has}: Sentence,
  setting: Setting,
): number | null => {
  const count = opensWithOne(token)
    ? 1
    : setting.sport && Number(has.metres) > 1 && isElided(token, 'metres')
    ? token.value
    : 0;
  if (count === 0 || token.is.seconds) {
    return null;
  }
  claim(token);
  return count * Number(has.metres);
};

export const readDistance = (
  sentence: Sentence,
  setting: Setting,
): number | null =>
  sentence.has.metres
    ? sumOrNone(
        gather(
          sentence,
          token => mayOpenQuantity(token) || token.index === 0,
          token =>
            legAt(token, sentence, setting) ??
            shortLegAt(token, sentence, setting),
        ),
      )
    : null;

/** The length of a race that is named, unless it is only being prepared for. */
export const raceDistance = ({tokens, has}: Sentence): number | null => {
  const race =
    has.race &&
    tokens.find(
      token =>
        token.is.race &&
        !nearby(token, 'prev', 3, it => it.is.for && !it.prev.is.intention),
    );
  return race ? Number(race.is.race) : null;
};
