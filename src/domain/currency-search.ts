import {CURRENCIES, currencyName, currencySymbol} from './currencies';
import {type Language, LANGUAGES} from './language';
import {fold} from './text';
import type {Purse} from './wallet-choice';

const COMMONEST = CURRENCIES.slice(0, 5);

/** The journal's own come first, then the commonest, then the rest by name. */
export const currenciesFor = (
  {baseCurrency, wallets}: Purse,
  language: Language,
): string[] => {
  const nameOf = (code: string): string => fold(currencyName(code, language));
  return [
    ...new Set([
      baseCurrency,
      ...wallets.map(({currency}) => currency),
      ...COMMONEST,
      ...[...CURRENCIES].sort((a, b) => (nameOf(a) < nameOf(b) ? -1 : 1)),
    ]),
  ];
};

/** Those whose code, symbol or name, in either language, holds every typed word. */
export const currenciesMatching = (
  codes: string[],
  typed: string,
): string[] => {
  const words = fold(typed).split(/\s+/);
  return codes.filter(code => {
    const names = LANGUAGES.map(language => currencyName(code, language));
    const text = fold([code, currencySymbol(code), ...names].join(' '));
    return words.every(word => text.includes(word));
  });
};
