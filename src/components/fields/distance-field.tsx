import {useFormat} from '../../context/language-provider';
import {readDistance} from '../../domain/inputs';
import {formatPlainNumber} from '../../domain/numerals';
import ParsedField, {type FieldProps} from './parsed-field';

type Props = Partial<FieldProps<number>>;

const DistanceField = (field: Props) => {
  const {t, language} = useFormat();
  return (
    <ParsedField
      name="distanceM"
      label={t('common.fields.distance')}
      inputMode="decimal"
      suffix="km"
      {...field}
      read={readDistance}
      write={metres => formatPlainNumber(metres / 1000, language)}
    />
  );
};

export default DistanceField;
