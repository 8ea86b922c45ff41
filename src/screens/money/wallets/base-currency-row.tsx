import {useState} from 'react';

import {afterDialog} from '../../../components/after-dialog';
import CurrencySheet from '../../../components/fields/currency-sheet';
import ListRow from '../../../components/list-row';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {currencyName} from '../../../domain/currencies';
import {useBooksQuery} from '../../../store/wallets';
import BaseChangeSheet from './base-change-sheet';

const BaseCurrencyRow = () => {
  const {t, language} = useFormat();
  const purse = usePurse();
  const {data: books} = useBooksQuery();
  const [choosing, setChoosing] = useState(false);
  const [chosen, setChosen] = useState<string | null>(null);
  return (
    <>
      <ListRow
        icon="cash-multiple"
        title={t('money.base.title')}
        description={currencyName(purse.baseCurrency, language)}
        figure={purse.baseCurrency}
        onPress={() => setChoosing(true)}
        testID="base-currency"
      />
      {choosing && (
        <CurrencySheet
          title={t('money.base.title')}
          selected={purse.baseCurrency}
          onChoose={code =>
            code !== purse.baseCurrency && afterDialog(() => setChosen(code))
          }
          onClose={() => setChoosing(false)}
        />
      )}
      {chosen && books && (
        <BaseChangeSheet
          books={books}
          currency={chosen}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
};

export default BaseCurrencyRow;
