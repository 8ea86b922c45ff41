import {useFormat} from '../../context/language-provider';
import {currencySymbol} from '../../domain/currencies';
import {type AmountRange, readAmount} from '../../domain/inputs';
import {formatPlainAmount} from '../../domain/money';
import ParsedField, {type FieldProps} from './parsed-field';

interface Props extends FieldProps<number> {
  currency: string | null;
  range?: AmountRange;
}

const AmountField = ({currency, range, ...field}: Props) => {
  const {language} = useFormat();
  return (
    <ParsedField
      // The decimal keypad has no minus.
      inputMode={range === 'any' ? 'text' : 'decimal'}
      suffix={currency ? currencySymbol(currency) : undefined}
      {...field}
      read={text => readAmount(text, range)}
      write={cents => formatPlainAmount(cents, language)}
    />
  );
};

export default AmountField;
