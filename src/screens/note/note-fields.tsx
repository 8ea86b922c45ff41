import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import DoneField from '../../components/fields/done-field';
import ToggleField from '../../components/fields/toggle-field';
import {useFormat} from '../../context/language-provider';
import type {Draft} from '../../domain/draft';
import BodyField from '../categories/body-field';
import DatesFields from '../categories/dates-fields';

const NoteFields = () => {
  const {t} = useFormat();
  const {getValues} = useFormContext<Draft>();
  // Decided once, so that unticking does not take the box away.
  const [wasDone] = useState(getValues('doneOn') !== null);
  const deadline = useWatch<Draft, 'deadline'>({name: 'deadline'});
  const doneOn = useWatch<Draft, 'doneOn'>({name: 'doneOn'});
  return (
    <>
      <BodyField placeholder={t('lists.note.prompt')} />
      <DatesFields />
      <View>
        <ToggleField name="pinned" label={t('lists.note.pinned')} />
        <ToggleField name="starred" label={t('lists.note.starred')} />
        {(wasDone || deadline !== null || doneOn !== null) && <DoneField />}
      </View>
    </>
  );
};

export default NoteFields;
