import type {Measure, MeasureUnit} from '../../domain/records';
import type {Reading} from '../reading';
import {
  after,
  claim,
  gather,
  isFreeNumber,
  isMeasured,
  isTerse,
  isWhole,
  plays,
  type Sentence,
  type Token,
} from '../text/token';
import {fractionAfter, type Quantity, withHundreds} from './quantity';
import type {Setting} from './setting';

export type Measurement = Pick<
  Reading,
  'measure' | 'measureUnit' | 'measureValue' | 'diastolic'
>;

/** What a living person can read, so that the figure itself tells its unit. */
const RANGES: [Measure, MeasureUnit, number, number][] = [
  ['weight', 'kg', 30, 135],
  ['weight', 'lb', 135, 500],
  ['temperature', '°C', 34, 43],
  ['temperature', '°F', 93, 110],
  ['glucose', 'mmol/L', 2, 30],
  ['glucose', 'mg/dL', 30, 600],
];
const LIGHTEST_ADULT = 40;
const POUNDS_IN_STONE = 14;

const single = (
  measure: Measure,
  measureUnit: MeasureUnit,
  measureValue: number,
): Measurement => ({measure, measureUnit, measureValue, diastolic: null});

/** "38 e mezzo", "64 chili e due". */
const withDecimals = (first: Token): Quantity => {
  const whole = withHundreds(first);
  const end = whole.last.next.is.kilos ? whole.last.next : whole.last;
  const tenths = end.next.next;
  const rest =
    fractionAfter(end) ??
    (end.next.is.and && isWhole(tenths, 1, 9)
      ? {value: tenths.value / 10, last: tenths}
      : null);
  return {value: whole.value + (rest?.value ?? 0), last: rest?.last ?? end};
};

const pressureAt = (first: Token, sentence: Sentence): Measurement | null => {
  const {has} = sentence;
  const {
    value,
    last: {next: link},
  } = withHundreds(first);
  const lower = link.numeral
    ? link
    : after(link, 'article', 'measure', 'copula');
  const isNamed = has.measure === 'pressure';
  const isLinked = link.is.over
    ? isNamed || has.healthKind || (isTerse(sentence) && !has.label)
    : isNamed && (link === lower || link.is.and || link.text === '-');
  if (
    !isLinked ||
    !(value >= 70 && value <= 260) ||
    !isWhole(lower, 35, Math.min(150, value - 1))
  ) {
    return null;
  }
  claim(first, lower);
  return {
    measure: 'pressure',
    measureUnit: 'mmHg',
    measureValue: value,
    diastolic: lower.value,
  };
};

const stonesAt = (first: Token): Measurement | null => {
  const unit = first.next;
  if (unit.is.measure !== 'weight' || !unit.is.unit || !isWhole(first, 6, 35)) {
    return null;
  }
  const pounds = isWhole(unit.next, 0, POUNDS_IN_STONE - 1) ? unit.next : null;
  claim(first, pounds ?? unit);
  return single(
    'weight',
    'lb',
    first.value * POUNDS_IN_STONE + (pounds?.value ?? 0),
  );
};

/** "71.4 kg this morning". */
const isLoneWeight = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
): boolean =>
  first.value >= LIGHTEST_ADULT &&
  !first.next.next.is.of &&
  !(sentence.has.currency ?? sentence.has.expense) &&
  !setting.sport &&
  (setting.body || isTerse(sentence));

const weightAt = (
  first: Token,
  sentence: Sentence,
  setting: Setting,
): Measurement | null => {
  const {kilos} = first.next.is;
  const isNamed = sentence.has.measure === 'weight' && first.value >= 25;
  if (!kilos || !(isNamed || isLoneWeight(first, sentence, setting))) {
    return null;
  }
  const {value, last} = withDecimals(first);
  claim(first, last);
  return single('weight', kilos === '1' ? 'kg' : 'lb', value);
};

const namedReadingAt = (first: Token, {has}: Sentence): Measurement | null => {
  if (
    !has.measure ||
    first.prev.is.currency ||
    first.next.text === '%' ||
    (isMeasured(first) && !plays(first.next, 'unit', 'cent'))
  ) {
    return null;
  }
  const {value, last} = withDecimals(first);
  const range = RANGES.find(
    ([measure, , least, most]) =>
      measure === has.measure && value >= least && value <= most,
  );
  if (!range) {
    return null;
  }
  claim(first, last);
  return single(range[0], range[1], value);
};

export const readMeasurement = (
  sentence: Sentence,
  setting: Setting,
): Measurement | null => {
  const {measure, over, kilos, currency} = sentence.has;
  if (!(measure ?? over ?? kilos) || (setting.money && currency)) {
    return null;
  }
  const found = gather(
    sentence,
    isFreeNumber,
    token =>
      pressureAt(token, sentence) ??
      stonesAt(token) ??
      weightAt(token, sentence, setting) ??
      namedReadingAt(token, sentence),
  );
  return found[0] ?? null;
};
