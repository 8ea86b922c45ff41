import {useState} from 'react';

import OptionSheet from '../option-sheet';
import SelectBox from './select-box';
import {type OptionFieldProps, useOption} from './use-option';

/** For many options: they open in a dialog. */
const SelectField = <Value,>({
  label,
  options,
  style,
  ...rules
}: OptionFieldProps<Value>) => {
  const [open, setOpen] = useState(false);
  const {value, choose, error} = useOption(rules);
  return (
    <>
      <SelectBox
        label={label}
        chosen={options.find(option => option.value === value)?.label}
        error={error}
        style={style}
        onPress={() => setOpen(true)}
        testID={`field-${rules.name}`}
      />
      {open && (
        <OptionSheet
          title={label}
          options={options}
          selected={value}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default SelectField;
