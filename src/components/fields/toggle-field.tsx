import {useController} from 'react-hook-form';

import ToggleRow from '../toggle-row';

interface Props {
  name: string;
  label: string;
}

const ToggleField = ({name, label}: Props) => {
  const {field} = useController({name});
  return (
    <ToggleRow
      label={label}
      value={field.value}
      onChange={field.onChange}
      testID={`field-${name}`}
    />
  );
};

export default ToggleField;
