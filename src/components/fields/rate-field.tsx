import {useFormat} from '../../context/language-provider';
import {readRate} from '../../domain/inputs';
import {formatPlainNumber} from '../../domain/numerals';
import type {Rate} from '../../domain/records';
import ParsedField, {type FieldProps} from './parsed-field';

interface Props extends Omit<FieldProps<Rate>, 'label'> {
  currency: string;
  /** The currency in which the value is given. */
  base: string;
}

const RateField = ({currency, base, ...field}: Props) => {
  const {t, language} = useFormat();
  return (
    <ParsedField
      required
      inputMode="decimal"
      label={t('common.fields.rate', {currency})}
      suffix={base}
      {...field}
      read={readRate}
      write={rate => formatPlainNumber(rate, language)}
    />
  );
};

export default RateField;
