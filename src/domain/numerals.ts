import type {Language} from './language';

export const MARKS: Record<Language, {decimal: string; group: string}> = {
  en: {decimal: '.', group: ','},
  it: {decimal: ',', group: '.'},
};

export const groupDigits = (digits: string, language: Language): string =>
  digits.replace(/\B(?=(\d{3})+$)/g, MARKS[language].group);

/** For counts and measures, never money. Trailing zeros are dropped. */
export const formatNumber = (
  value: number,
  language: Language,
  decimals = 0,
): string => {
  const [whole = '0', fraction] = String(Number(value.toFixed(decimals))).split(
    '.',
  );
  const grouped = groupDigits(whole, language);
  return fraction ? grouped + MARKS[language].decimal + fraction : grouped;
};

export interface Numeral {
  whole: string;
  fraction: string;
}

const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** Either mark is decimal: "1.200" is one and a fifth. */
export const readDecimal = (text: string): Numeral | null => {
  const [, whole, fraction = ''] = PLAIN.exec(text) ?? [];
  return whole === undefined ? null : {whole: whole || '0', fraction};
};

/** Either mark is decimal, but before exactly three digits it groups thousands. */
export const readNumeral = (text: string): Numeral | null => {
  const [, whole, , fraction = ''] = GROUPED.exec(text) ?? [];
  return whole
    ? {whole: whole.replace(/\D/g, ''), fraction}
    : readDecimal(text);
};

/** The numeral in units of so many decimal places, or null if it has more. */
export const toUnits = (
  {whole, fraction}: Numeral,
  decimals: number,
): bigint | null =>
  /[1-9]/.test(fraction.slice(decimals))
    ? null
    : BigInt(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));

/** As typed into a field: no grouping. */
export const formatPlainNumber = (
  value: number | string,
  language: Language,
): string => String(value).replace('.', MARKS[language].decimal);
