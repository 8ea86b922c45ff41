import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, TextInput} from 'react-native';

import {useFormat} from '../../../context/language-provider';
import type {Draft} from '../../../domain/draft';
import {type Input, type NumberRange, readNumber} from '../../../domain/inputs';
import {formatPlainNumber} from '../../../domain/numerals';
import {TOUCH_SIZE, typography} from '../../../styles';
import {useJournalTheme} from '../../../themes/theme';
import {GRID_TEXT_SCALE, setGrid} from './set-grid';

interface Props {
  name: `sets.${number}.${'reps' | 'weightKg'}`;
  label: string;
  range: NumberRange;
}

/** Unlike a NumberField, it reads blank as zero, which is body weight, and leaves its error to the row. */
const SetCell = ({name, label, range}: Props) => {
  const {language, problem} = useFormat();
  const {colors, fonts} = useJournalTheme();
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const lastInput = useRef<Input<number> | null>(null);
  const {field, fieldState} = useController<Draft, Props['name']>({
    name,
    rules: {
      validate: value => {
        const input = lastInput.current ?? readNumber(String(value), range);
        return 'problem' in input ? problem(input.problem) : undefined;
      },
    },
  });

  const change = (text: string): void => {
    const input = readNumber(text.trim() || '0', range);
    lastInput.current = input;
    setTyped(text);
    field.onChange('value' in input ? input.value : 0);
  };

  const calm = focused ? colors.primary : colors.outline;
  return (
    <TextInput
      ref={field.ref}
      value={
        typed ?? (field.value ? formatPlainNumber(field.value, language) : '')
      }
      onChangeText={change}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      selectTextOnFocus
      inputMode={range.decimals ? 'decimal' : 'numeric'}
      aria-label={label}
      placeholder="–"
      placeholderTextColor={colors.outline}
      maxFontSizeMultiplier={GRID_TEXT_SCALE}
      testID={`field-${name}`}
      style={[
        fonts.bodyLarge,
        typography.figure,
        setGrid.cell,
        styles.cell,
        {
          color: colors.onSurface,
          backgroundColor: colors.background,
          borderColor: fieldState.error ? colors.error : calm,
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_SIZE,
    padding: 0,
    borderWidth: 1,
    borderRadius: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default SetCell;
