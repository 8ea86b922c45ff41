import {useController} from 'react-hook-form';

import {useFormat} from '../../context/language-provider';
import {MAX_BODY_LENGTH, MAX_NAME_LENGTH} from '../../domain/limits';
import InputBox, {type InputLook} from './input-box';

interface Props extends InputLook {
  name: string;
  required?: boolean;
  /** A further rule. It gives the message when it is broken. */
  check?(text: string): string | undefined;
}

const TextField = ({name, required, check, ...look}: Props) => {
  const {problem} = useFormat();
  const most = look.multiline ? MAX_BODY_LENGTH : MAX_NAME_LENGTH;
  const {field, fieldState} = useController({
    name,
    rules: {
      validate: (value: string | null) => {
        const text = value ?? '';
        if (required && !text.trim()) {
          return problem({reason: 'required'});
        }
        return text.length > most
          ? problem({reason: 'tooLong', values: {most}})
          : check?.(text);
      },
    },
  });
  return (
    <InputBox
      testID={`field-${name}`}
      {...look}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      inputRef={field.ref}
      error={fieldState.error?.message}
    />
  );
};

export default TextField;
