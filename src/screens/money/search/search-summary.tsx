import {memo} from 'react';

import QuietText from '../../../components/quiet-text';
import StatRow from '../../../components/stat-row';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import type {SearchFigures} from '../../../store/money';
import {typography} from '../../../styles';

interface Props {
  figures: SearchFigures;
}

const SearchSummary = ({figures}: Props) => {
  const {t, money, number} = useFormat();
  const {baseCurrency} = usePurse();
  const {direction, total, count, monthlyAverage, otherIncome} = figures;
  return (
    <>
      <StatRow
        stats={[
          {
            label: t(`money.search.total.${direction}`),
            figure: money(total, baseCurrency),
            testID: 'search-total',
          },
          {
            label: t('money.search.count'),
            figure: number(count),
            testID: 'search-count',
          },
          {
            label: t('money.search.average'),
            figure: money(monthlyAverage, baseCurrency),
            testID: 'search-average',
          },
        ]}
      />
      {otherIncome && (
        <QuietText style={typography.centred}>
          {t('money.search.otherIncome', {
            amount: money(otherIncome.cents, baseCurrency),
            count: otherIncome.count,
          })}
        </QuietText>
      )}
    </>
  );
};

export default memo(SearchSummary);
