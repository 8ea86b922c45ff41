import {View} from 'react-native';

import DoneField from '../../components/fields/done-field';
import TextField from '../../components/fields/text-field';
import ToggleField from '../../components/fields/toggle-field';
import {useFormat} from '../../context/language-provider';
import DatesFields from '../categories/dates-fields';

const NoteFields = () => {
  const {t} = useFormat();
  return (
    <>
      <TextField
        required
        multiline
        name="text"
        label={t('common.fields.text')}
        placeholder={t('lists.note.prompt')}
      />
      <DatesFields />
      <View>
        <ToggleField name="pinned" label={t('lists.note.pinned')} />
        <ToggleField name="starred" label={t('lists.note.starred')} />
        <DoneField />
      </View>
    </>
  );
};

export default NoteFields;
