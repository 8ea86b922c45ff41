import type {Option} from '../../components/option-sheet';
import {CURRENCIES, currencySymbol} from '../../domain/currencies';
import type {Purse} from '../../domain/wallet-choice';

/** The journal's own currencies come first, and a backup may have brought one that is not on offer. */
export const currencyOptions = ({
  baseCurrency,
  wallets,
}: Purse): Option<string>[] =>
  [
    ...new Set([
      baseCurrency,
      ...wallets.map(it => it.currency),
      ...CURRENCIES,
    ]),
  ].map(code => {
    const symbol = currencySymbol(code);
    return {
      value: code,
      label: symbol === code ? code : `${code} (${symbol})`,
      testID: `currency-${code}`,
    };
  });
