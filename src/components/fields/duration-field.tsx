import {useFormat} from '../../context/language-provider';
import {readDuration} from '../../domain/inputs';
import {formatDuration} from '../../domain/measures';
import ParsedField, {type FieldProps} from './parsed-field';

type Props = Partial<FieldProps<number>>;

const DurationField = (field: Props) => {
  const {t} = useFormat();
  return (
    <ParsedField
      name="durationSec"
      label={t('common.fields.duration')}
      placeholder={t('common.fields.durationHint')}
      {...field}
      read={readDuration}
      write={formatDuration}
    />
  );
};

export default DurationField;
