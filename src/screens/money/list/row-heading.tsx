import {memo} from 'react';

import Heading from '../../../components/heading';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {MoneyRow} from '../../../store/money';

interface Props {
  /** The first row beneath it. */
  row: MoneyRow;
}

const RowHeading = ({row}: Props) => {
  const {t, day, money, signed} = useFormat();
  const {baseCurrency} = usePurse();
  if ('bill' in row) {
    return <Heading title={t('money.forecast.bills')} />;
  }
  const total = (cents: bigint): string => {
    if (cents === 0n) {
      return money(cents, baseCurrency);
    }
    return cents > 0n
      ? signed(cents, baseCurrency, 'income')
      : signed(-cents, baseCurrency, 'expense');
  };
  return (
    <Heading
      title={day(row.transaction.date)}
      aside={row.dayBalance === null ? undefined : total(row.dayBalance)}
    />
  );
};

export default memo(RowHeading);
