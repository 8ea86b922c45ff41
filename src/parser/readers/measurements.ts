import type {Measure, MeasureUnit} from '../../domain/records';
import type {Reading} from '../reading';
import {
  after,
  claim,
  gather,
  isFreeNumber,
  isWhole,
  type Sentence,
  type Token,
} from '../text/token';
import {isMeasured} from './calendar-dates';
import {fractionAfter, type Quantity} from './quantity';
import type {Setting} from './setting';

export type Measurement = Pick<
  Reading,
  'measure' | 'measureUnit' | 'measureValue' | 'diastolic'
>;

/** What a living person can read, so that the figure itself tells its unit. */
const RANGES: [Measure, MeasureUnit, number, number][] = [
  ['weight', 'kg', 25, 140],
  ['weight', 'lb', 140, 500],
  ['temperature', '°C', 34, 43],
  ['temperature', '°F', 93, 110],
  ['glucose', 'mmol/L', 2, 30],
  ['glucose', 'mg/dL', 30, 600],
];
const POUNDS_IN_STONE = 14;

/** Dictation leaves out the hundred: "one twenty eight". */
const hundredsAt = (token: Token): Quantity =>
  token.kind === 'spelled' && token.value <= 2 && token.next.kind === 'spelled'
    ? {value: token.value * 100 + token.next.value, last: token.next}
    : {value: token.value, last: token};

const pressureAt = (
  first: Token,
  {has, tokens}: Sentence,
): Measurement | null => {
  const upper = hundredsAt(first);
  const link = upper.last.next;
  const isNamed = has.measure === 'pressure';
  const lower = link.next;
  if (
    !(link.is.over || (isNamed && (link.is.and || link.text === '-'))) ||
    !isWhole(lower, 35, 150) ||
    !(upper.value > lower.value && upper.value >= 70 && upper.value <= 260) ||
    !(isNamed || has.healthKind || (tokens.length <= 5 && !has.label))
  ) {
    return null;
  }
  claim(first, lower);
  return {
    measure: 'pressure',
    measureUnit: 'mmHg',
    measureValue: upper.value,
    diastolic: lower.value,
  };
};

/** "38 e mezzo", "64 chili e due". */
const withDecimals = (first: Token): Quantity => {
  const whole = hundredsAt(first);
  const end = whole.last.next.is.kilos ? whole.last.next : whole.last;
  const half = fractionAfter(end);
  const tenths =
    end.next.is.and && isWhole(end.next.next, 1, 9) ? end.next.next : null;
  return {
    value: whole.value + (half?.value ?? (tenths?.value ?? 0) / 10),
    last: half?.last ?? tenths ?? end,
  };
};

const single = (
  measure: Measure,
  measureUnit: MeasureUnit,
  measureValue: number,
): Measurement => ({measure, measureUnit, measureValue, diastolic: null});

const readingAt = (
  first: Token,
  {has, tokens, language}: Sentence,
  setting: Setting,
): Measurement | null => {
  const unit = first.next;
  if (unit.is.measure === 'weight' && unit.is.unit && isWhole(first, 5, 35)) {
    const pounds = isWhole(unit.next, 0, POUNDS_IN_STONE - 1)
      ? unit.next
      : null;
    claim(first, pounds ? after(pounds, 'kilos').prev : unit);
    return single(
      'weight',
      'lb',
      first.value * POUNDS_IN_STONE + (pounds?.value ?? 0),
    );
  }
  const isLoneWeight =
    unit.is.kilos &&
    !unit.is.currency &&
    first.value >= 40 &&
    !setting.sport &&
    !has.expense &&
    !has.currency &&
    !unit.next.is.of &&
    (setting.body || tokens.length <= 7);
  const measure = has.measure ?? (isLoneWeight ? 'weight' : null);
  const {value, last} = withDecimals(first);
  if (measure === 'weight' && unit.is.kilos && value >= 25) {
    claim(first, last);
    return single(measure, unit.is.kilos === '1' ? 'kg' : 'lb', value);
  }
  const range = RANGES.find(
    ([of, , least, most]) => of === measure && value >= least && value <= most,
  );
  if (
    !range ||
    first.prev.is.currency ||
    (first.prev.is.clock && !first.prev.is.at) ||
    (isMeasured(first) && !unit.is.unit && !unit.is.cent) ||
    unit.text === '%'
  ) {
    return null;
  }
  claim(first, last);
  return single(
    range[0],
    range[1] === 'lb' && language === 'it' ? 'kg' : range[1],
    value,
  );
};

export const readMeasurement = (
  sentence: Sentence,
  setting: Setting,
): Measurement | null =>
  setting.money && sentence.has.currency
    ? null
    : gather(sentence, token =>
        isFreeNumber(token)
          ? pressureAt(token, sentence) ?? readingAt(token, sentence, setting)
          : null,
      )[0] ?? null;
