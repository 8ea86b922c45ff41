import {useFormat} from '../../context/language-provider';
import {type NumberRange, readNumber} from '../../domain/inputs';
import {formatPlainNumber} from '../../domain/numerals';
import ParsedField, {type FieldProps} from './parsed-field';

interface Props extends FieldProps<number> {
  range: NumberRange;
}

const NumberField = ({range, ...field}: Props) => {
  const {language} = useFormat();
  return (
    <ParsedField
      inputMode={range.decimals ? 'decimal' : 'numeric'}
      {...field}
      read={text => readNumber(text, range)}
      write={value => formatPlainNumber(value, language)}
    />
  );
};

export default NumberField;
