/** The ISO 4217 currencies on offer, commonest first. None has three decimals. */
export const CURRENCIES = `
  EUR USD GBP CHF JPY AED ALL AMD ARS AUD AZN BAM BDT BGN BOB BRL CAD CLP CNY
  COP CRC CZK DKK DOP DZD EGP ETB GEL GHS HKD HUF IDR ILS INR ISK JMD KES KHR
  KRW KZT LKR MAD MDL MKD MUR MXN MYR NGN NOK NPR NZD PEN PHP PKR PLN QAR RON
  RSD RUB SAR SEK SGD THB TRY TWD TZS UAH UGX UYU VND XAF XOF ZAR`
  .trim()
  .split(/\s+/);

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

export const hasNoMinorUnit = (currency: string): boolean =>
  WHOLE_UNITS.includes(currency);
