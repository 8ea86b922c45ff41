import {type Day, daysBetween} from './calendar';
import type {NumberRange} from './inputs';
import type {Language} from './language';
import {formatNumber} from './numerals';
import {
  type EntryDetails,
  type Measure,
  MEASURE_UNITS,
  type MeasureUnit,
} from './records';

export const MEASURES = Object.keys(MEASURE_UNITS) as Measure[];

/** Wide enough for any living person, and narrow enough to catch a slip or the wrong unit. */
export const UNIT_RANGES: Record<MeasureUnit, NumberRange> = {
  kg: {min: 1, max: 500, decimals: 2},
  lb: {min: 2, max: 1100, decimals: 2},
  mmHg: {min: 20, max: 300},
  '°C': {min: 30, max: 45, decimals: 2},
  '°F': {min: 86, max: 113, decimals: 2},
  'mg/dL': {min: 10, max: 1000, decimals: 1},
  'mmol/L': {min: 0.5, max: 55, decimals: 2},
};

/** A value in the measure's first unit is (value - zero) * factor. */
const SCALES: Partial<Record<MeasureUnit, {factor: number; zero: number}>> = {
  lb: {factor: 0.45359237, zero: 0},
  '°F': {factor: 5 / 9, zero: 32},
  'mmol/L': {factor: 18.016, zero: 0},
};
const UNSCALED = {factor: 1, zero: 0};

const toTenths = (value: number): number => Math.round(value * 10) / 10;

const convert = (value: number, from: MeasureUnit, to: MeasureUnit): number => {
  if (from === to) {
    return value;
  }
  const [source, target] = [SCALES[from] ?? UNSCALED, SCALES[to] ?? UNSCALED];
  const exact =
    ((value - source.zero) * source.factor) / target.factor + target.zero;
  return toTenths(exact);
};

export interface Reading
  extends Pick<EntryDetails, 'diastolic' | 'measureUnit'> {
  day: Day;
  measureValue: number;
}

/** "72.5 kg", "120/80 mmHg". */
export const formatReading = (
  {measureValue, diastolic, measureUnit}: Omit<Reading, 'day'>,
  language: Language,
): string =>
  `${formatNumber(measureValue, language, 2)}${
    diastolic ? `/${diastolic}` : ''
  } ${measureUnit ?? ''}`.trim();

export interface Trend {
  measure: Measure;
  /** Oldest first, all in the unit of the latest. */
  readings: Reading[];
  first: Reading;
  latest: Reading;
  /** From the first reading to the latest. */
  change: number;
  lowest: number;
  highest: number;
}

export const trendOf = (
  measure: Measure,
  newestFirst: Reading[],
): Trend | null => {
  const [usual] = MEASURE_UNITS[measure];
  const measureUnit = newestFirst[0]?.measureUnit ?? usual;
  const readings = newestFirst
    .map(reading => ({
      ...reading,
      measureUnit,
      measureValue: convert(
        reading.measureValue,
        reading.measureUnit ?? usual,
        measureUnit,
      ),
    }))
    .reverse();
  const [first, latest] = [readings[0], readings[readings.length - 1]];
  if (!first || !latest) {
    return null;
  }
  const values = readings.flatMap(({measureValue, diastolic}) => [
    measureValue,
    diastolic ?? measureValue,
  ]);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const change = toTenths(latest.measureValue - first.measureValue);
  return {measure, readings, first, latest, change, lowest, highest};
};

/** From 0 to 1, rightwards in time and upwards in value. */
export interface TrendPoint {
  x: number;
  y: number;
}

/** One line, and for blood pressure a second with the lower numbers. */
export const linesOf = (trend: Trend): TrendPoint[][] => {
  const {readings, first, latest, lowest, highest} = trend;
  const days = daysBetween(first.day, latest.day);
  const across = (day: Day, index: number): number =>
    days > 0
      ? daysBetween(first.day, day) / days
      : (index + 0.5) / readings.length;
  const up = (value: number): number =>
    highest > lowest ? (value - lowest) / (highest - lowest) : 0.5;
  return (['measureValue', 'diastolic'] as const)
    .map(field =>
      readings.flatMap(({day, [field]: value}, index) =>
        value === null ? [] : [{x: across(day, index), y: up(value)}],
      ),
    )
    .filter(line => line.length > 0);
};
