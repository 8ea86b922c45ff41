import {View} from 'react-native';

import {layout} from '../../styles';
import Pill from '../pill';
import FieldFrame from './field-frame';
import {type OptionFieldProps, useOption} from './use-option';

/** For a few options: all are in view. */
const ChoiceField = <Value,>({
  label,
  options,
  style,
  ...rules
}: OptionFieldProps<Value>) => {
  const {value, choose, error} = useOption(rules);
  return (
    <FieldFrame label={label} error={error} style={style}>
      <View
        role="group"
        aria-label={label}
        testID={`field-${rules.name}`}
        style={layout.wrap}>
        {options.map(option => (
          <Pill
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => choose(option.value)}
            testID={option.testID}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

export default ChoiceField;
