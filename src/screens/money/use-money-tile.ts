import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {useMoneyTileQuery} from '../../store/money';
import type {Tile} from '../categories/category-view';

export const useMoneyTile = (): Tile | undefined => {
  const {t, money, today} = useFormat();
  const {baseCurrency} = usePurse();
  const {data} = useMoneyTileQuery(today);
  return (
    data && {
      count: data.count,
      line: t('money.tile', {amount: money(data.spent, baseCurrency)}),
    }
  );
};
