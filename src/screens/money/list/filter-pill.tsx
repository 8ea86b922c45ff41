import {useState} from 'react';

import OptionSheet, {type Option} from '../../../components/option-sheet';
import Pill from '../../../components/pill';
import {useFormat} from '../../../context/language-provider';
import {useJournalTheme} from '../../../themes/theme';

interface Props<Value> {
  name: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
  testID: string;
}

const FilterPill = <Value extends string>({
  name,
  options,
  value,
  onChange,
  testID,
}: Props<Value>) => {
  const {t} = useFormat();
  const {colors} = useJournalTheme();
  const [open, setOpen] = useState(false);
  const all = t('money.list.all');
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Pill
        label={chosen?.label ?? name}
        spoken={`${name}: ${chosen?.label ?? all}`}
        trailingIcon="menu-down"
        accent={chosen && {ink: colors.onPrimary, tint: colors.primary}}
        onPress={() => setOpen(true)}
        testID={testID}
      />
      {open && (
        <OptionSheet<Value | null>
          title={name}
          options={[{value: null, label: all}, ...options]}
          selected={value ?? null}
          onChoose={choice => onChange(choice ?? undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default FilterPill;
