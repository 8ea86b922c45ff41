import {useState} from 'react';

import {useFormat} from '../../context/language-provider';
import {usePurse} from '../../context/purse';
import {currencyName} from '../../domain/currencies';
import CurrencySheet from './currency-sheet';
import SelectBox from './select-box';
import {useOption} from './use-option';

interface Props {
  /** After the user has chosen. */
  onChange?(currency: string): void;
}

/** The form's `currency`. With none, it shows the base. */
const CurrencyField = ({onChange}: Props) => {
  const {t, language} = useFormat();
  const {baseCurrency} = usePurse();
  const [open, setOpen] = useState(false);
  const {value, choose} = useOption<string>({name: 'currency', onChange});
  const currency = value ?? baseCurrency;
  const label = t('common.fields.currency');
  return (
    <>
      <SelectBox
        label={label}
        chosen={`${currencyName(currency, language)} (${currency})`}
        onPress={() => setOpen(true)}
        testID="field-currency"
      />
      {open && (
        <CurrencySheet
          title={label}
          selected={currency}
          onChoose={code => code !== currency && choose(code)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default CurrencyField;
