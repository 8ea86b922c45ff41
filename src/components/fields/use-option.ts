import {useController} from 'react-hook-form';
import type {StyleProp, ViewStyle} from 'react-native';

import {useFormat} from '../../context/language-provider';
import type {Option} from '../option-sheet';

export interface OptionFieldProps<Value> {
  name: string;
  label: string;
  options: Option<Value>[];
  required?: boolean;
  /** A further rule. It gives the message when it is broken. */
  check?(value: Value): string | undefined;
  /** After the user has chosen. */
  onChange?(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

interface Chosen<Value> {
  value: Value;
  choose(value: Value): void;
  error?: string;
}

export const useOption = <Value>({
  name,
  required,
  check,
  onChange,
}: Omit<OptionFieldProps<Value>, 'label' | 'options'>): Chosen<Value> => {
  const {problem} = useFormat();
  const {field, fieldState} = useController({
    name,
    rules: {
      validate: (value: Value) =>
        required && value === null
          ? problem({reason: 'required'})
          : check?.(value),
    },
  });
  return {
    value: field.value,
    error: fieldState.error?.message,
    choose: value => {
      field.onChange(value);
      onChange?.(value);
    },
  };
};
