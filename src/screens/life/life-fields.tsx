import DayField from '../../components/fields/day-field';
import TextField from '../../components/fields/text-field';
import {useFormat} from '../../context/language-provider';
import MoodField from './mood-field';

const LifeFields = () => {
  const {t} = useFormat();
  return (
    <>
      <TextField
        required
        multiline
        name="text"
        label={t('common.fields.text')}
        placeholder={t('lists.life.prompt')}
      />
      <MoodField />
      <DayField name="date" />
    </>
  );
};

export default LifeFields;
