import {useState} from 'react';

import {afterDialog} from '../../../components/after-dialog';
import ListRow from '../../../components/list-row';
import OptionSheet from '../../../components/option-sheet';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {currencyOptions} from '../currency-options';
import BaseChangeSheet from './base-change-sheet';

const BaseCurrencyRow = () => {
  const {t} = useFormat();
  const purse = usePurse();
  const [choosing, setChoosing] = useState(false);
  const [chosen, setChosen] = useState<string | null>(null);
  return (
    <>
      <ListRow
        icon="cash-multiple"
        title={t('money.base.title')}
        figure={purse.baseCurrency}
        onPress={() => setChoosing(true)}
        testID="base-currency"
      />
      {choosing && (
        <OptionSheet
          title={t('money.base.title')}
          options={currencyOptions(purse)}
          selected={purse.baseCurrency}
          onChoose={code =>
            code !== purse.baseCurrency && afterDialog(() => setChosen(code))
          }
          onClose={() => setChoosing(false)}
        />
      )}
      {chosen && (
        <BaseChangeSheet currency={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
};

export default BaseCurrencyRow;
