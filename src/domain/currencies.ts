import {CURRENCY_NAMES} from './currency-names';
import type {Language} from './language';

export const CURRENCIES = Object.keys(CURRENCY_NAMES);

/** The base currency of a new journal. */
export const FIRST_CURRENCY = 'EUR';

const SYMBOLS: Record<string, string> = {
  EUR: '€',
  USD: '$',
  GBP: '£',
  JPY: '¥',
  INR: '₹',
  KRW: '₩',
};

const WHOLE_UNITS = ['JPY', 'KRW', 'CLP', 'ISK', 'UGX', 'VND', 'XAF', 'XOF'];

export const currencySymbol = (currency: string): string =>
  SYMBOLS[currency] ?? currency;

/** A backup may have brought a currency that is not on offer, and so has only its code. */
export const currencyName = (currency: string, language: Language): string =>
  CURRENCY_NAMES[currency]?.[language] ?? currency;

export const hasNoMinorUnit = (currency: string): boolean =>
  WHOLE_UNITS.includes(currency);
