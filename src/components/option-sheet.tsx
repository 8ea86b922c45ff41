import {useFormat} from '../context/language-provider';
import ActionButton from './action-button';
import ListRow from './list-row';
import Sheet from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: string;
  iconColor?: string;
  testID?: string;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  selected?: Value;
  onChoose(value: Value): void;
  /** Also called after a choice. */
  onClose(): void;
}

const OptionSheet = <Value,>({
  title,
  options,
  selected,
  onChoose,
  onClose,
}: Props<Value>) => {
  const {t} = useFormat();
  return (
    <Sheet
      flush
      title={title}
      onDismiss={onClose}
      actions={<ActionButton label={t('common.cancel')} onPress={onClose} />}>
      {options.map(({value, label, ...row}) => (
        <ListRow
          {...row}
          key={String(value)}
          title={label}
          selected={selected === undefined ? undefined : value === selected}
          onPress={() => {
            onClose();
            onChoose(value);
          }}
        />
      ))}
    </Sheet>
  );
};

export default OptionSheet;
