import {useController} from 'react-hook-form';

import {useFormat} from '../../context/language-provider';
import type {Draft} from '../../domain/draft';
import ToggleRow from '../toggle-row';

interface Props {
  /** In place of "Done". */
  label?: string;
}

const DoneField = ({label}: Props) => {
  const {t, today} = useFormat();
  const {field, formState} = useController<Draft, 'doneOn'>({name: 'doneOn'});
  // Unticking and ticking again keeps the day on which it was really done.
  const doneOn = formState.defaultValues?.doneOn ?? today;
  return (
    <ToggleRow
      label={label ?? t('lists.done')}
      value={field.value !== null}
      onChange={done => field.onChange(done ? doneOn : null)}
      testID="field-doneOn"
    />
  );
};

export default DoneField;
