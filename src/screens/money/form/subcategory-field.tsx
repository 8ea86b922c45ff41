import {useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import InputBox from '../../../components/fields/input-box';
import Pill from '../../../components/pill';
import {useFormat} from '../../../context/language-provider';
import {MAX_NAME_LENGTH} from '../../../domain/limits';
import {subcategoryName} from '../../../domain/money-groups';
import {
  type Purpose,
  rankPurposes,
  readSubcategory,
} from '../../../domain/money-usage';
import type {TransactionType} from '../../../domain/records';
import {fold} from '../../../domain/text';
import {useMoneyUsageQuery} from '../../../store/money';
import {layout} from '../../../styles';

interface Props {
  type: TransactionType;
  /** The category whose subcategories are on offer. Typing looks in them all. */
  group: string | null;
  /** In place of a category's. */
  suggested?: string[];
  /** After the user has chosen or typed. */
  onChange?(subcategory: string | null): void;
}

const MOST_OFFERED = 8;

const SubcategoryField = ({type, group, suggested, onChange}: Props) => {
  const {t, language, problem} = useFormat();
  const {data: usage = []} = useMoneyUsageQuery();
  const {field, fieldState} = useController({
    name: 'subcategory',
    rules: {
      maxLength: {
        value: MAX_NAME_LENGTH,
        message: problem({reason: 'tooLong', values: {most: MAX_NAME_LENGTH}}),
      },
    },
  });
  const value: string | null = field.value;
  const [typed, setTyped] = useState<{text: string; value: string | null}>();
  const typing = typed?.value === value ? typed.text : null;
  const nameOf = (id: string): string => subcategoryName(id, language);

  const purposes = rankPurposes(usage, type);
  const offers = ({categoryName, subcategory}: Purpose): boolean =>
    typing?.trim()
      ? fold(nameOf(subcategory)).includes(fold(typing.trim()))
      : suggested?.includes(subcategory) ??
        (group === null || categoryName === group);
  const offered = new Set(purposes.filter(offers).map(it => it.subcategory));

  const choose = (chosen: string | null, text?: string): void => {
    setTyped(text === undefined ? undefined : {text, value: chosen});
    field.onChange(chosen);
    onChange?.(chosen);
  };

  return (
    <View>
      <InputBox
        label={t('money.form.subcategory')}
        placeholder={t('money.form.subcategoryHint')}
        value={typing ?? nameOf(value ?? '')}
        onChangeText={text => choose(readSubcategory(text, usage), text)}
        inputRef={field.ref}
        error={fieldState.error?.message}
        testID="field-subcategory"
      />
      <View style={layout.wrap}>
        {[...offered].slice(0, MOST_OFFERED).map(id => (
          <Pill
            key={id}
            label={nameOf(id)}
            selected={id === value}
            onPress={() => choose(id === value && !typing ? null : id)}
            testID="subcategory-option"
          />
        ))}
      </View>
    </View>
  );
};

export default SubcategoryField;
