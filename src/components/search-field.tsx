import {StyleSheet, TextInput, View} from 'react-native';

import {useFormat} from '../context/language-provider';
import {MAX_NAME_LENGTH} from '../domain/limits';
import {layout, paint, TOUCH_SIZE} from '../styles';
import {useJournalTheme} from '../themes/theme';
import Icon from './icon';
import IconAction from './icon-action';

interface Props {
  value: string;
  onChange(text: string): void;
  /** Without it, the cross only clears the text. */
  onClose?(): void;
  placeholder?: string;
  autoFocus?: boolean;
  testID?: string;
}

const SearchField = ({
  value,
  onChange,
  onClose,
  placeholder,
  autoFocus = true,
  testID,
}: Props) => {
  const {t} = useFormat();
  const {colors, fonts} = useJournalTheme();
  const label = placeholder ?? t('common.search');
  return (
    <View
      style={[
        styles.bar,
        paint.fill(colors.surfaceVariant),
        paint.edge(colors.outlineVariant),
      ]}>
      <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
      <TextInput
        value={value}
        onChangeText={onChange}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        testID={testID}
        style={[
          fonts.bodyLarge,
          layout.bareInput,
          styles.input,
          paint.ink(colors.onSurface),
        ]}
      />
      {onClose || value ? (
        <IconAction
          icon="close"
          label={t('common.closeSearch')}
          onPress={onClose ?? (() => onChange(''))}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 16,
    marginBottom: 8,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: 24,
    borderWidth: 1,
  },
  input: {minHeight: TOUCH_SIZE + 4, paddingHorizontal: 10},
});

export default SearchField;
