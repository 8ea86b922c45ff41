import {useWatch} from 'react-hook-form';

import DayField from '../../../components/fields/day-field';
import SelectField from '../../../components/fields/select-field';
import {useFormat} from '../../../context/language-provider';
import {usePurse} from '../../../context/purse';
import {currencyOptions} from '../currency-options';

/** A bill has no wallet until it is paid, so it names its own currency. */
const BillFields = () => {
  const {t} = useFormat();
  const purse = usePurse();
  const unnamed = useWatch({name: 'currency'}) === null;
  return (
    <>
      <SelectField<string | null>
        name="currency"
        label={t('common.fields.currency')}
        options={currencyOptions(purse).map(option =>
          unnamed && option.value === purse.baseCurrency
            ? {...option, value: null}
            : option,
        )}
      />
      <DayField name="deadline" />
    </>
  );
};

export default BillFields;
