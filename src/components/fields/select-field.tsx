import {useState} from 'react';
import {View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {fields, layout} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import Icon from '../icon';
import OptionSheet from '../option-sheet';
import Text from '../text';
import FieldFrame from './field-frame';
import {type OptionFieldProps, useOption} from './use-option';

/** For many options: they open in a dialog. */
const SelectField = <Value,>({
  label,
  options,
  style,
  ...rules
}: OptionFieldProps<Value>) => {
  const {colors} = useJournalTheme();
  const [open, setOpen] = useState(false);
  const {value, choose, error} = useOption(rules);
  const chosen = options.find(option => option.value === value);
  return (
    <FieldFrame label={label} error={error} style={style}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${chosen?.label ?? ''}`}
        onPress={() => setOpen(true)}
        testID={`field-${rules.name}`}
        style={[
          fields.box,
          {
            borderColor: error ? colors.error : colors.outline,
            backgroundColor: colors.background,
          },
        ]}>
        <View style={[layout.fill, layout.row, fields.value]}>
          <Text variant="bodyLarge" style={layout.fill}>
            {chosen?.label}
          </Text>
          <Icon source="menu-down" size={22} />
        </View>
      </TouchableRipple>
      {open && (
        <OptionSheet
          title={label}
          options={options}
          selected={value}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default SelectField;
