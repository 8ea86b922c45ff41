import {useEffect, useRef, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';

import {useFormat} from '../../../context/language-provider';

/**
 * Keeps a figure from passing unnoticed into another currency, and gives the line
 * that says what became of it. The figure that the form opened with is emptied, and
 * comes back with its currency. One just typed stays: the wallet is often chosen second.
 */
export const useCurrencyGuard = (
  name: string,
  currency: string | null,
): string | null => {
  const {t, money} = useFormat();
  const {getValues, setValue} = useFormContext<Record<string, number | null>>();
  const cents: number | null = useWatch({name}) ?? null;
  const [opened] = useState({cents, currency});
  const [carried, setCarried] = useState<number | null>(null);
  const shown = useRef(currency);

  useEffect(() => {
    const before = shown.current;
    shown.current = currency;
    if (before === currency) {
      return;
    }
    if (opened.cents !== null && before === opened.currency) {
      setValue(name, null, {shouldDirty: true});
    } else if (opened.cents !== null && currency === opened.currency) {
      setValue(name, opened.cents, {shouldDirty: true, shouldValidate: true});
      setCarried(null);
    } else {
      setCarried(getValues(name));
    }
  }, [currency, name, opened, getValues, setValue]);

  if (currency === null) {
    return null;
  }
  if (cents !== null) {
    return cents === carried ? t('money.form.nowIn', {currency}) : null;
  }
  return opened.cents && opened.currency && currency !== opened.currency
    ? t('money.form.wasIn', {
        amount: money(opened.cents, opened.currency),
        currency,
      })
    : null;
};
