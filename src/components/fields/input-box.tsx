import {type ReactNode, type Ref, useState} from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {fields, layout, paint} from '../../styles';
import {useJournalTheme} from '../../themes/theme';
import QuietText from '../quiet-text';
import FieldFrame from './field-frame';

export interface InputLook
  extends Pick<
    TextInputProps,
    | 'autoFocus'
    | 'inputMode'
    | 'multiline'
    | 'numberOfLines'
    | 'placeholder'
    | 'testID'
    | 'onSubmitEditing'
  > {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  /** A unit or a currency. */
  suffix?: string;
  /** A button inside the box. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface Props extends InputLook {
  value: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  error?: string;
  inputRef?: Ref<TextInput>;
}

const InputBox = ({
  label,
  hideLabel,
  suffix,
  trailing,
  style,
  error,
  inputRef,
  onBlur,
  ...input
}: Props) => {
  const {colors, fonts} = useJournalTheme();
  const [focused, setFocused] = useState(false);
  const calm = focused ? colors.primary : colors.outline;
  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      error={error}
      style={style}>
      <View
        style={[
          fields.box,
          paint.edge(error ? colors.error : calm),
          paint.fill(colors.background),
        ]}>
        <TextInput
          {...input}
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.outline}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[
            fonts.bodyLarge,
            layout.bareInput,
            fields.value,
            input.multiline && fields.long,
            paint.ink(colors.onSurface),
          ]}
        />
        {suffix ? <QuietText style={fields.suffix}>{suffix}</QuietText> : null}
        {trailing}
      </View>
    </FieldFrame>
  );
};

export default InputBox;
