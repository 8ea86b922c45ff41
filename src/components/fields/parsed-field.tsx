import {useEffect, useReducer, useRef} from 'react';
import {useController, useFormContext} from 'react-hook-form';

import {useFormat} from '../../context/language-provider';
import type {Input} from '../../domain/inputs';
import InputBox, {type InputLook} from './input-box';

export interface FieldProps<Value> extends InputLook {
  name: string;
  required?: boolean;
  /** A further rule. It gives the message when it is broken. */
  check?(value: Value): string | undefined;
}

interface Props<Value> extends FieldProps<Value> {
  read(text: string): Input<Value>;
  write(value: Value): string;
}

/** The form holds the value, null while there is none; the field holds the text as typed. */
const ParsedField = <Value,>({
  name,
  required,
  check,
  read,
  write,
  ...look
}: Props<Value>) => {
  const {problem} = useFormat();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const typed = useRef<{text: string; value: Value | null} | null>(null);

  // A value set from outside replaces what was typed, even when both are null. Only typing has a type.
  const {subscribe} = useFormContext();
  useEffect(
    () =>
      subscribe({
        name,
        exact: true,
        formState: {values: true},
        callback: event => {
          if (event.name === name && !event.type && typed.current) {
            typed.current = null;
            rerender();
          }
        },
      }),
    [subscribe, name],
  );

  const textOf = (value: Value | null): string => {
    if (typed.current?.value === value) {
      return typed.current.text;
    }
    return value === null ? '' : write(value);
  };

  const {field, fieldState} = useController({
    name,
    rules: {
      validate: (value: Value | null = null) => {
        if (value !== null) {
          return check?.(value);
        }
        const text = textOf(null);
        const input = text.trim() ? read(text) : null;
        if (input && 'problem' in input) {
          return problem(input.problem);
        }
        return required ? problem({reason: 'required'}) : undefined;
      },
    },
  });

  const change = (text: string): void => {
    const input = text.trim() ? read(text) : null;
    const value = input && 'value' in input ? input.value : null;
    typed.current = {text, value};
    field.onChange(value);
    rerender();
  };

  // Shows how the text was understood: "1.200" as 1200.00, "15/1" with its year.
  const leave = (): void => {
    if (typed.current?.value !== null) {
      typed.current = null;
      rerender();
    }
    field.onBlur();
  };

  return (
    <InputBox
      testID={`field-${name}`}
      {...look}
      value={textOf(field.value ?? null)}
      onChangeText={change}
      onBlur={leave}
      inputRef={field.ref}
      error={fieldState.error?.message}
    />
  );
};

export default ParsedField;
