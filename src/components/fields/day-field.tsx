import {useState} from 'react';
import {useFormContext} from 'react-hook-form';

import {useFormat} from '../../context/language-provider';
import {type Day, shiftDay} from '../../domain/calendar';
import {readDay} from '../../domain/inputs';
import IconAction from '../icon-action';
import DaySheet from './day-sheet';
import ParsedField, {type FieldProps} from './parsed-field';

interface Props extends Partial<FieldProps<Day>> {
  name: string;
}

/** A field named "deadline" is optional and labelled so; any other is a required date. */
const DayField = (field: Props) => {
  const {t, date, today} = useFormat();
  const {getValues, setValue} = useFormContext();
  const [picking, setPicking] = useState(false);
  const {name, required = name !== 'deadline'} = field;
  // Typed without a year, a deadline is the next such day and a date the nearest.
  const earliest = name === 'deadline' ? today : shiftDay(today, -6, 'months');
  const label =
    field.label ??
    t(name === 'deadline' ? 'common.fields.deadline' : 'common.fields.date');
  return (
    <>
      <ParsedField
        placeholder={t('common.fields.dayHint')}
        {...field}
        label={label}
        required={required}
        read={text => readDay(text, earliest)}
        write={day => date(day, 'numeric')}
        trailing={
          <IconAction
            icon="calendar-blank-outline"
            label={t('common.openCalendar', {label})}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <DaySheet
          title={label}
          day={getValues(name)}
          optional={!required}
          onClose={() => setPicking(false)}
          onChoose={day => {
            setPicking(false);
            setValue(name, day, {shouldDirty: true, shouldValidate: true});
          }}
        />
      )}
    </>
  );
};

export default DayField;
